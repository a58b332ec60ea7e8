export const venues = [
  `create table venues (
    id uuid primary key,
    name text not null,
    state text not null,
    time_zone text not null,
    min_age integer not null,
    capacity integer not null,
    photo_retention_days integer not null,
    details_retention_days integer,
    require_head_turn boolean not null,
    restored_at timestamptz,
    created_at timestamptz not null,
    version bigint not null,
    stamp text not null
  ) with (fillfactor = 50)`,
  `create table venue_versions (
    venue_id uuid not null,
    version bigint not null,
    stamp text not null,
    at timestamptz not null,
    primary key (venue_id, version)
  )`,
]
