export const shifts = [
  `create table shift_events (
    id uuid primary key,
    venue_id uuid not null references venues,
    guard_id uuid not null references guards,
    type text not null check (type in ('on', 'off')),
    match_score integer not null check (match_score between 0 and 100),
    selfie_path text,
    at timestamptz not null,
    device_id text not null,
    note text,
    confirmed_by uuid references guards,
    head_turn_seen boolean not null default false,
    licence_no text not null,
    licence_expiry date,
    security_firm text not null,
    number_worn text not null,
    corrected_at timestamptz,
    sequence bigint not null,
    version bigint not null
  )`,
  'create index shift_events_by_guard on shift_events (guard_id, sequence)',
  'create index shift_events_by_time on shift_events (venue_id, at)',
  'create trigger kept before delete or truncate on shift_events execute function refuse_change()',
  `create table face_references (
    path text collate "C" primary key,
    venue_id uuid not null references venues,
    guard_id uuid not null references guards,
    vector jsonb not null
  )`,
  `create table attendance_attempts (
    guard_id uuid primary key references guards,
    id uuid not null,
    started_at timestamptz not null,
    progress jsonb not null
  )`,
]
