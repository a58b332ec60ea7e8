import { setTimeout as sleep } from 'node:timers/promises'
import { afterEach, test } from 'vitest'
import { killLeftovers, serve, setUpVenue } from '../../apps/server/test/cli'
import { scratchPaths } from '../../apps/server/test/folders'
import { postgresDatabases } from './databases'
import { openDoor } from './door'

const KILLS = Number(process.env.KILLS || 5)
const newPath = scratchPaths()
const newDatabase = await postgresDatabases()
afterEach(killLeftovers)

test.each(['the embedded database', 'PostgreSQL'])(
  `${KILLS} kills under load lose nothing that was acknowledged, on %s`,
  async (database) => {
    const dataDir = newPath()
    const env = { DATABASE_URL: database === 'PostgreSQL' ? await newDatabase() : '' }
    let server = await serve(dataDir, [], { env })
    const door = openDoor(await setUpVenue(server.output()))
    const finish = door.rush(() => server.url)
    for (let kill = 1; kill <= KILLS; kill++) {
      await door.untilMore(10)
      await sleep((kill * 37) % 100)
      await server.stop('SIGKILL')
      server = await serve(dataDir, [], { env })
      if (kill % 10 === 0) await door.signInAgain(server.url)
    }
    await finish()
    await door.expectKept(server.url)
  },
  60_000 + KILLS * 30_000,
)
