export const upkeep = [
  'create table jobs (name text primary key, due_at timestamptz not null, claimed_at timestamptz not null)',
  'create table trusted_time (only_row boolean primary key default true check (only_row), at timestamptz not null)',
  `create table error_reports (
    id uuid primary key,
    venue_id uuid not null references venues,
    device_id text not null,
    kind text not null,
    error_name text not null,
    code text,
    frames jsonb not null,
    platform text not null,
    app_version text not null,
    at timestamptz not null,
    received_at timestamptz not null
  )`,
  'create index error_reports_by_time on error_reports (venue_id, received_at, id)',
]
