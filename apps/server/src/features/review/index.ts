import { markReviewedRoute, type ReviewItem, reviewRoute } from '@venue-door/protocol/routes/review'
import { type SelectQueryBuilder, sql } from 'kysely'
import { found } from '../../db/found'
import { readPage } from '../../db/paging'
import type { Db, Tables } from '../../db/tables'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { writeVenue } from '../venue/write-venue'

/** Spelled as the index `entries_to_review` spells it, so that the planner uses it. */
const MARKS = sql.raw(`'{admitted_while_banned,guard_disabled,sent_on_behalf,device_revoked}'`)
const MARKED = sql`array(select mark from unnest(marks) as mark where mark = any(${MARKS}))`

function selectUnreviewed(
  db: Db,
  venueId: string,
): SelectQueryBuilder<Tables & { item: ReviewItem }, 'item', ReviewItem> {
  const items = sql<ReviewItem>`(
    select id, 'entry' as kind, coalesce(nullif(full_name, ''), 'Entry') as title, guard_id, at,
      array_remove(array[case when overridden <> '{}' then 'overridden' end,
        case when edited_away_ban_ids <> '{}' then 'edited_away' end], null) || ${MARKED} as causes
    from entries where venue_id = ${venueId} and (overridden <> '{}' or edited_away_ban_ids <> '{}' or marks && ${MARKS})
    union all
    select id, 'ban', patron_name, raised_by, created_at, ${MARKED}
    from bans where venue_id = ${venueId} and marks && ${MARKS} and deleted_at is null
    union all
    select id, 'inspection', agency, guard_id, created_at, ${MARKED}
    from inspections where venue_id = ${venueId} and marks && ${MARKS} and deleted_at is null
    union all
    select id, 'incident', 'Incident ' || number, guard_id, created_at, ${MARKED}
    from incidents where venue_id = ${venueId} and marks && ${MARKS}
    union all
    select id, 'count', case when delta < 0 then 'Exit counted' else 'Count changed' end, guard_id, at, ${MARKED}
    from receipts join counter_events on id = local_id
    where receipts.venue_id = ${venueId} and counter_events.venue_id = ${venueId} and marks <> '{}' and entry_id is null
    union all
    select id, 'shift', 'Clocked ' || type, guard_id, at,
      array[case when confirmed_by is null then 'no_head_turn' else 'self_confirmed' end]
    from shift_events
    where venue_id = ${venueId} and (confirmed_by = guard_id or (confirmed_by is null and not head_turn_seen))
  )`
  return db
    .selectFrom(items.as('item'))
    .selectAll()
    .where(
      sql<boolean>`not exists (
        select from reviews where venue_id = ${venueId} and record_id = item.id and reviews.causes @> item.causes)`,
    )
}

const markReviewed = route(markReviewedRoute, ({ context, caller: { venueId, guardId }, params: { id } }) =>
  writeVenue(context, venueId, async ({ db, now }) => {
    const { causes } = await found('record to review', selectUnreviewed(db, venueId).where('id', '=', id))
    const review = { causes, reviewedBy: guardId, at: now }
    await db
      .insertInto('reviews')
      .values({ ...review, venueId, recordId: id })
      .onConflict((conflict) => conflict.columns(['venueId', 'recordId']).doUpdateSet(review))
      .execute()
    return {}
  }),
)

export const review: Feature = {
  routes: [
    route(reviewRoute, ({ context, caller, query: { cursor } }) =>
      readPage(selectUnreviewed(context.db, caller.venueId), { by: ['at', 'id'], cursor }),
    ),
    markReviewed,
  ],
}
