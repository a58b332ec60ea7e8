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
    number_worn text not null default '',
    corrected_at timestamptz,
    version bigint not null
  )`,
  'create index shift_events_by_guard on shift_events (guard_id, at)',
  'create index shift_events_by_time on shift_events (venue_id, at)',
  'create trigger kept before delete or truncate on shift_events execute function refuse_change()',
]
