export const oversight = [
  `create table reviews (
    venue_id uuid not null references venues,
    record_id uuid not null,
    causes text[] not null,
    reviewed_by uuid not null references guards,
    at timestamptz not null,
    primary key (venue_id, record_id)
  )`,
  `create index entries_to_review on entries (venue_id, at)
    where overridden <> '{}' or edited_away_ban_ids <> '{}'
      or marks && '{admitted_while_banned,guard_disabled,sent_on_behalf,device_revoked,old_password}'`,
  `create index marked_receipts on receipts (venue_id) where marks <> '{}'`,
  'create index entries_with_details on entries (venue_id, night) where details_erased_at is null',
  `create table police_requests (
    id uuid primary key,
    venue_id uuid not null references venues,
    requester text not null,
    reference text not null,
    from_at timestamptz not null,
    to_at timestamptz not null,
    placed_by uuid not null references guards,
    placed_at timestamptz not null,
    released_at timestamptz
  )`,
  'create trigger kept before update or delete or truncate on audit_log execute function refuse_change()',
]
