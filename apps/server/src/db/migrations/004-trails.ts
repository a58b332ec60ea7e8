export const trails = [
  `create function refuse_change() returns trigger language plpgsql as $$
    begin
      raise exception '% on % is not allowed', tg_op, tg_table_name using errcode = 'restrict_violation';
    end
  $$`,
  `create table audit_log (
    id uuid primary key,
    venue_id uuid not null references venues,
    guard_id uuid references guards,
    action text not null,
    record_id text,
    details jsonb not null,
    at timestamptz not null
  )`,
  'create index audit_log_by_time on audit_log (venue_id, at, id)',
  `create table corrections (
    id uuid primary key,
    venue_id uuid not null references venues,
    record_id uuid not null,
    corrected_by uuid not null references guards,
    reason text not null,
    changes jsonb not null,
    at timestamptz not null,
    version bigint not null
  )`,
  'create index corrections_by_record on corrections (record_id)',
  'create trigger kept before delete or truncate on corrections execute function refuse_change()',
]
