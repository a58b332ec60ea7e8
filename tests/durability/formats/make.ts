/** `npx tsx tests/durability/formats/make.ts NAME` stores today's formats. A released set is never made again. */
import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { brotliCompressSync, constants } from 'node:zlib'
import { askSupervisorRoute } from '@venue-door/protocol/routes/attendance'
import { decideBanRoute } from '@venue-door/protocol/routes/bans'
import { correctEntryRoute } from '@venue-door/protocol/routes/entries'
import { recordPoliceRequestRoute } from '@venue-door/protocol/routes/privacy'
import { confirmShiftEventRoute } from '@venue-door/protocol/routes/shifts'
import { runCli } from '../../../apps/server/test/cli'
import { enrol } from '../../../apps/server/test/faces'
import { BAN, jpeg, PASSWORD, START } from '../../../apps/server/test/harness'
import { INCIDENT, INSPECTION } from '../../../apps/server/test/samples'
import { OFFLINE, SERVER_URL } from '../../support/test-phone'
import { BACKUP_ENV, EMAIL, openVenue, readEverything } from './venue'

const folder = mkdtempSync(join(tmpdir(), 'venue-door-formats-'))
const { server, phoneOn, close } = await openVenue(join(folder, 'data'))
const supervisor = await server.addGuard(await server.addVenue(), { email: EMAIL, role: 'supervisor', licenceNo: 'L1' })
const photo = await jpeg()
await enrol(supervisor, [photo, photo, photo])
await supervisor.call(askSupervisorRoute, { body: {} })
await supervisor.call(confirmShiftEventRoute, { params: supervisor, body: { type: 'on', note: 'No camera' } })

const phone = await phoneOn(join(folder, 'phone.db')).open()
await phone.client.signIn(SERVER_URL, { email: EMAIL, password: PASSWORD })
const id = await phone.allow({ fullName: 'Seán O’Dwyer' }, [photo, photo])
await phone.submit('inspection.record', INSPECTION, [photo])
await phone.submit('incident.signOff', { recordId: await phone.submit('incident.record', INCIDENT, [photo]) })
for (const decision of ['approve', 'reject'] as const) {
  const params = { id: await phone.submit('ban.raise', BAN, [photo]) }
  await phone.client.call(decideBanRoute, { params, body: { decision, note: 'Seen on camera' } })
}
await supervisor.call(correctEntryRoute, { params: { id }, body: { idNumber: 'X1', reason: 'Misread' } })
await supervisor.call(recordPoliceRequestRoute, {
  body: { requester: 'Sgt Dray', reference: 'E1', fromAt: '2026-07-20T10:00:00Z', toAt: START },
})
await phone.client.syncNow()
phone.wire = OFFLINE
const unsentId = await phone.allow({ fullName: 'Mara Quill', idNumber: 'Q1' }, [photo, photo])
await phone.client.close()
phone.db.close()
const expected = { records: await readEverything(server), unsentId, secrets: [...phone.secrets] }
await close()

await runCli(['backup', join(folder, 'backup.age'), '--data', join(folder, 'data')], BACKUP_ENV)
writeFileSync(join(folder, 'expected.json'), JSON.stringify(expected))
const tar = execFileSync('tar', ['-c', '--owner=0', '--group=0', '-C', folder, '.'], { maxBuffer: 2 ** 28 })
const params = { [constants.BROTLI_PARAM_LGWIN]: 24 }
mkdirSync(join(import.meta.dirname, 'fixtures'), { recursive: true })
writeFileSync(join(import.meta.dirname, 'fixtures', `${process.argv[2]}.tar.br`), brotliCompressSync(tar, { params }))
rmSync(folder, { recursive: true })
