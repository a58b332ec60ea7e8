export const inspections = [
  `create table inspections (
    id uuid primary key,
    venue_id uuid not null references venues,
    guard_id uuid not null references guards,
    visited_at timestamptz not null,
    agency text not null,
    officer_name text not null,
    purpose text not null,
    outcome text not null,
    photo_paths text[] not null,
    pending_photo_paths text[] not null,
    marks text[] not null,
    created_at timestamptz not null,
    received_at timestamptz not null,
    deleted_at timestamptz,
    version bigint not null
  )`,
  'create index inspections_by_version on inspections (venue_id, version)',
  'create index inspections_by_time on inspections (venue_id, created_at)',
]
