import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openTestDatabase } from '../../apps/server/test/database'
import { START, startTestServer } from '../../apps/server/test/harness'
import { FakeTime } from '../support/fake-time'
import { snapshotOf } from '../support/rewind'

/** The venue's computer: a database, a photo folder and a secret, which outlive the server that runs on them. */
export async function startHost() {
  const database = await openTestDatabase()
  const dataDir = await mkdtemp(join(tmpdir(), 'venue-door-simulation-'))
  const clock = { time: new FakeTime(START), nowMs: (): number => clock.time.nowMs() }
  const options = { database, dataDir, clock, signingSecret: randomBytes(32) }
  const server = await startTestServer(options)
  const empty = await snapshotOf(database.db)

  const host = {
    server,
    async restartServer(): Promise<void> {
      await host.server.close()
      host.server = await startTestServer(options)
    },
    async reset(time: FakeTime): Promise<void> {
      clock.time = time
      await empty()
      await rm(join(dataDir, 'photos'), { recursive: true, force: true })
    },
    async close(): Promise<void> {
      await host.server.close()
      await database.close()
      await rm(dataDir, { recursive: true, force: true })
    },
  }
  return host
}

export type Host = Awaited<ReturnType<typeof startHost>>
