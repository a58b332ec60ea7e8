import { NewerFormat } from '../door-client'
import type { SqlPort } from '../ports'

/** A database of format N has had the first N of these. A released one is never edited: add another. */
export const MIGRATIONS: readonly string[] = [
  `create table settings (key text primary key, value text not null);
  create table sites (
    id integer primary key,
    server_url text not null,
    venue_id text not null,
    state text not null,
    unique (server_url, venue_id)
  );
  create table records (
    site_id integer not null,
    collection text not null,
    id text not null,
    generation integer not null,
    json text not null,
    unique (site_id, collection, id)
  );
  create table outbox (
    seq integer primary key,
    site_id integer not null,
    local_id text not null,
    kept_since text,
    json text not null,
    unique (site_id, local_id)
  );
  create index outbox_by_age on outbox (site_id, kept_since);
  create table outbox_photos (
    site_id integer not null,
    path text not null,
    seq integer not null,
    bytes blob not null,
    unique (site_id, path)
  );
  create index outbox_photos_by_command on outbox_photos (seq);
  create table cached_photos (
    site_id integer not null,
    path text not null,
    bytes blob not null,
    unique (site_id, path)
  )`,
]

/** Each step commits with its number, so one that is cut short is done again. */
export async function migrate(sql: SqlPort, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const [{ user_version: format = 0 } = {}] = await sql.all<{ user_version?: number }>('pragma user_version', [])
  if (format > migrations.length) throw new NewerFormat(format, migrations.length)

  // Deleted patron data is overwritten, and a commit has reached the disk before it is reported.
  await sql.exec('pragma secure_delete = on; pragma synchronous = full')
  for (const [index, statements] of migrations.entries()) {
    if (index < format) continue
    try {
      await sql.exec(`begin immediate; ${statements}; pragma user_version = ${index + 1}; commit`)
    } catch (error) {
      await sql.exec('rollback').catch(() => undefined)
      throw error
    }
  }
}
