export const sync = [
  `create table receipts (
    venue_id uuid not null,
    local_id uuid not null,
    type text not null,
    marks text[] not null,
    primary key (venue_id, local_id)
  )`,
  `create table tombstones (
    venue_id uuid not null references venues,
    version bigint not null,
    collection text not null,
    record_id uuid not null,
    primary key (venue_id, version, collection, record_id)
  )`,
]
