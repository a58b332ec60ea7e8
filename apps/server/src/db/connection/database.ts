import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely'
import pg from 'pg'
import type { Db } from '../tables'

export interface Database {
  db: Db
  /** `onReconnect` says that notifications may have been missed. Resolves to a function that stops listening. */
  listen(channel: string, onPayload: (payload: string) => void, onReconnect: () => void): Promise<() => Promise<void>>
  close(): Promise<void>
}

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ)

/** For both drivers. A DATE read as local midnight would move birthdays by a day. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [DATE]: (text) => text,
  [INT8]: Number,
  [TIMESTAMPTZ]: (text) => parseTimestamp(text).toISOString(),
}

export function kyselyOn(pool: PostgresPool): Db {
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })]
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins })
}
