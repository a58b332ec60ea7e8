import { type PostgresPoolClient, sql } from 'kysely'
import pg from 'pg'
import { statementName } from '../prepared'
import { type Database, kyselyOn, PARSERS } from './database'

const RECONNECT_MS = 1_000
const CONNECT_TIMEOUT_MS = 30_000

/** A lost connection also fails its query, which is where it is reported. Unheard, it would end the process. */
const ignore = (): void => undefined

async function listen(
  config: pg.ClientConfig,
  ...[channel, onPayload, onReconnect]: Parameters<Database['listen']>
): ReturnType<Database['listen']> {
  let client: pg.Client
  let retry: NodeJS.Timeout | undefined
  let isStopped = false

  async function connect(): Promise<void> {
    client = new pg.Client(config)
    client.on('error', ignore)
    client.on('notification', ({ payload }) => onPayload(payload ?? ''))
    client.once('end', () => {
      if (!isStopped) retry = setTimeout(() => connect().then(onReconnect, ignore), RECONNECT_MS).unref()
    })
    await client.connect()
    await client.query(`listen ${pg.escapeIdentifier(channel)}`)
  }

  await connect()
  return () => {
    isStopped = true
    clearTimeout(retry)
    return client.end()
  }
}

export function openPostgres(url: string): Database {
  const types = new pg.TypeOverrides()
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse)
  const config = { connectionString: url, types, keepAlive: true, connectionTimeoutMillis: CONNECT_TIMEOUT_MS }
  const pool = new pg.Pool(config).on('error', ignore).on('connect', (client) => client.on('error', ignore))

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect()
    const query = (text: string, values: unknown[]) => client.query({ text, values, name: statementName(text) })
    return { query, release: () => client.release() } as unknown as PostgresPoolClient
  }

  const db = kyselyOn({ connect, end: () => pool.end() })
  return { db, listen: (...listener) => listen(config, ...listener), close: () => db.destroy() }
}

/** Fails at once, with the cause, where the server cannot be used. The URL is never quoted: it holds a password. */
export async function connectToPostgres(url: string): Promise<Database> {
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new Error('DATABASE_URL must look like postgres://user:password@host/name')
  const database = openPostgres(url)
  try {
    const { rows } = await sql<{ name: string }>`select current_setting('server_encoding') as name`.execute(database.db)
    if (rows[0]?.name !== 'UTF8') throw new Error(`its encoding is ${rows[0]?.name}, and names need UTF8`)
    return database
  } catch (error) {
    await database.close()
    const { message, code } = error as NodeJS.ErrnoException
    throw new Error(`The database at DATABASE_URL cannot be used: ${message || code}`)
  }
}
