import type { ColumnType } from 'kysely'

/** Read parsed, and written as JSON text, since the driver would send a bare list as a PostgreSQL array. */
export type Json<T> = ColumnType<T, string, string>

/** The venue's version when the row last changed. Phones only learn of changes that set it. */
export interface Versioned {
  version: number
}

/** Derived from the name and the ID number by `personKeys`, and rewritten whenever those change. */
export interface PersonKeys {
  searchText: string
  idKey: string | null
}
