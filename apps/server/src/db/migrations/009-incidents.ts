const withoutBookkeeping = (row: string): string => `to_jsonb(${row}) - 'version' - 'pending_photo_paths'`

export const incidents = [
  `create table incidents (
    id uuid primary key,
    venue_id uuid not null references venues,
    number integer not null,
    guard_id uuid not null references guards,
    kind text not null,
    happened_at timestamptz not null,
    place text not null,
    patrons jsonb not null,
    involved_guard_ids text[] not null,
    description text not null,
    action_taken text not null,
    photo_paths text[] not null,
    pending_photo_paths text[] not null,
    marks text[] not null,
    created_at timestamptz not null,
    received_at timestamptz not null,
    version bigint not null,
    unique (venue_id, number)
  )`,
  'create index incidents_by_version on incidents (venue_id, version)',
  'create index incidents_by_time on incidents (venue_id, created_at)',
  'create trigger kept before delete or truncate on incidents execute function refuse_change()',
  `create trigger unedited before update on incidents for each row
    when (${withoutBookkeeping('old')} <> ${withoutBookkeeping('new')}) execute function refuse_change()`,
  `create table incident_additions (
    id uuid primary key,
    incident_id uuid not null references incidents,
    guard_id uuid not null references guards,
    kind text not null,
    text text not null,
    at timestamptz not null,
    marks text[] not null,
    sequence bigint not null
  )`,
  'create index incident_additions_by_incident on incident_additions (incident_id)',
  `create unique index one_sign_off_each on incident_additions (incident_id, guard_id) where kind = 'sign_off'`,
  'create trigger kept before update or delete or truncate on incident_additions execute function refuse_change()',
]
