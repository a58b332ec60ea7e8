import { spawnSync } from 'node:child_process'
import { startPostgres } from './postgres'

const postgres = await startPostgres()
const env = { ...process.env, TEST_DATABASE_URL: postgres.url }
const { status } = spawnSync('npx vitest run apps/server', { shell: true, stdio: 'inherit', env })
await postgres.stop()
process.exitCode = status ?? 1
