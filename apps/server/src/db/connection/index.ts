export type { Database } from './database'
export { openMemoryDatabase } from './embedded'
export { openPostgres } from './postgres'
