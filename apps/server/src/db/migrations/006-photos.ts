export const photos = [
  `create table photos (
    path text collate "C" primary key,
    venue_id uuid not null,
    kind text not null,
    record_id uuid not null,
    guard_id uuid not null,
    status text not null check (status in ('pending', 'stored', 'removed')),
    created_at timestamptz not null
  )`,
  `create index photos_by_age on photos (venue_id, created_at) where status <> 'removed'`,
]
