/** What the fixtures are made with and opened by. */
import { createHash } from 'node:crypto'
import { auditRoute } from '@venue-door/protocol/routes/audit'
import { loginRoute } from '@venue-door/protocol/routes/auth'
import { pastBansRoute } from '@venue-door/protocol/routes/bans'
import { entriesRoute, entryRoute } from '@venue-door/protocol/routes/entries'
import { policeRequestsRoute } from '@venue-door/protocol/routes/privacy'
import { shiftsRoute } from '@venue-door/protocol/routes/shifts'
import { fixedScoreMatcher } from '../../../apps/server/src/faces/fixed-score-matcher'
import { openStorage } from '../../../apps/server/src/storage'
import { PASSWORD, START, startTestServer } from '../../../apps/server/test/harness'
import { downloadUrl } from '../../../apps/server/test/photos'
import { FakeTime } from '../../support/fake-time'
import { deliverTo, TestPhone } from '../../support/test-phone'

export const EMAIL = 'sam@example.test'
export const BACKUP_ENV = { env: { BACKUP_PASSPHRASE: 'four wet umbrellas' } }

export async function openVenue(dataDir: string) {
  const time = new FakeTime(START)
  const storage = await openStorage({ dataDir })
  const server = await startTestServer({ ...storage, clock: time, faceMatcher: fixedScoreMatcher(90) })
  return {
    server,
    phoneOn: (file: string) => new TestPhone({ time, file, deliver: (request) => deliverTo(server.app, request) }),
    close: () => server.close().then(storage.close),
  }
}

/** Everything that a supervisor can read, with each photo's hash. */
export async function readEverything(server) {
  const { accessToken } = await server.nobody.call(loginRoute, {
    body: { email: EMAIL, password: PASSWORD, deviceId: 'desk' },
  })
  const supervisor = server.withToken(accessToken)
  const { venue, changes } = await supervisor.pull()
  const { items } = await supervisor.call(entriesRoute)
  const records = {
    venue: { ...venue, restoredAt: null },
    changes,
    entries: await Promise.all(items.map(({ id }) => supervisor.call(entryRoute, { params: { id } }))),
    pastBans: await supervisor.call(pastBansRoute),
    shifts: await supervisor.call(shiftsRoute),
    holds: await supervisor.call(policeRequestsRoute),
    audit: (await supervisor.call(auditRoute)).items.filter(({ action }) => action !== 'venue.restore'),
  }
  const photos = {}
  for (const path of new Set(JSON.stringify(records).match(/[\w/-]+\.jpg/g))) {
    const { rawPayload } = await server.app.inject(await downloadUrl(supervisor, path))
    photos[path] = createHash('sha256').update(rawPayload).digest('hex')
  }
  return { ...records, photos }
}
