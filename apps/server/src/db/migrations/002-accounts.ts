export const accounts = [
  `create table accounts (
    id uuid primary key,
    email text not null unique,
    password_hash text,
    token_generation integer not null default 0
  )`,
  `create table guards (
    id uuid primary key,
    venue_id uuid not null references venues,
    account_id uuid not null references accounts,
    display_name text not null,
    role text not null check (role in ('guard', 'supervisor')),
    licence_no text not null default '',
    licence_expiry date,
    security_firm text not null default '',
    number_worn text not null default '',
    active boolean not null default true,
    face_ref_paths text[] not null default '{}',
    face_consent text check (face_consent in ('given', 'declined')),
    on_duty boolean not null default false,
    last_shift_event_at timestamptz,
    last_match_score integer,
    asked_supervisor_at timestamptz,
    asked_device_id text,
    version bigint not null,
    unique (account_id, venue_id)
  )`,
  'create index guards_by_version on guards (venue_id, version)',
  `create table one_time_codes (
    hash text primary key,
    purpose text not null check (purpose in ('first_venue', 'another_venue', 'password')),
    account_id uuid references accounts,
    expires_at timestamptz not null
  )`,
  'create table ended_sessions (id uuid primary key, ended_at timestamptz not null)',
  'create table login_failures (key text primary key, count integer not null, last_at timestamptz not null)',
  `create table pins (
    guard_id uuid not null references guards,
    device_id text not null,
    pin_hash text not null,
    primary key (guard_id, device_id)
  )`,
  'create table pin_tries (token_id uuid primary key, count integer not null, first_at timestamptz not null)',
  `create table devices (
    venue_id uuid not null references venues,
    id text not null,
    door_name text not null default '',
    last_guard_id uuid not null references guards,
    first_seen_at timestamptz not null,
    last_pull_at timestamptz,
    unsent_count integer not null default 0,
    oldest_unsent_at timestamptz,
    revoked_at timestamptz,
    primary key (venue_id, id)
  )`,
]
