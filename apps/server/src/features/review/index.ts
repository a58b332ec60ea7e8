import { markReviewedRoute, type ReviewItem, reviewRoute } from '@venue-door/protocol/routes/review'
import { LONGEST_LIKELY_SHIFT_MS } from '@venue-door/protocol/routes/shifts'
import { DAY_MS } from '@venue-door/rules'
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'
import { instantAfter } from '../../context'
import { found } from '../../db/found'
import { readPage } from '../../db/paging'
import type { Db, Tables } from '../../db/tables'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { writeVenue } from '../venue/write-venue'

/** Spelled as the index `entries_to_review` spells it, so that the planner uses it. */
const MARKS = sql.raw(`'{admitted_while_banned,guard_disabled,sent_on_behalf,device_revoked,old_password}'`)
const marked = (column: string): RawBuilder<string[]> =>
  sql`array(select mark from unnest(${sql.ref(column)}) as mark where mark = any(${MARKS}))`

/** Most venues see a face check with no head turn every night, so these lapse. The shift history keeps them. */
const SHIFTS_LISTED_MS = 30 * DAY_MS

function selectUnreviewed(
  db: Db,
  venueId: string,
  now: string,
): SelectQueryBuilder<Tables & { item: ReviewItem }, 'item', ReviewItem> {
  const items = sql<ReviewItem>`(
    select id, id as record_id, 'entry' as kind, coalesce(nullif(full_name, ''), 'Entry') as title, guard_id, at,
      array_remove(array[case when overridden <> '{}' then 'overridden' end,
        case when edited_away_ban_ids <> '{}' then 'edited_away' end], null) || ${marked('marks')} as causes
    from entries where venue_id = ${venueId} and (overridden <> '{}' or edited_away_ban_ids <> '{}' or marks && ${MARKS})
    union all
    select id, id, 'ban', patron_name, raised_by, created_at, ${marked('marks')}
    from bans where venue_id = ${venueId} and marks && ${MARKS} and deleted_at is null
    union all
    select id, id, 'inspection', agency, guard_id, created_at, ${marked('marks')}
    from inspections where venue_id = ${venueId} and marks && ${MARKS} and deleted_at is null
    union all
    select id, id, 'incident', 'Incident ' || number, guard_id, created_at, ${marked('marks')}
    from incidents where venue_id = ${venueId} and marks && ${MARKS}
    union all
    select added.id, incident_id, 'incident', 'Added to incident ' || number, added.guard_id, at, ${marked('added.marks')}
    from incident_additions as added join incidents on incidents.id = incident_id
    where venue_id = ${venueId} and added.marks && ${MARKS}
    union all
    select id, id, 'count', case when delta < 0 then 'Exit counted' else 'Count changed' end, guard_id, at, ${marked('marks')}
    from receipts join counter_events on id = local_id
    where receipts.venue_id = ${venueId} and counter_events.venue_id = ${venueId} and marks <> '{}' and entry_id is null
    union all
    select id, id, 'shift', 'Clocked ' || type, guard_id, at, array_remove(array[
      case when confirmed_by = guard_id then 'self_confirmed' end,
      case when confirmed_by is null and not head_turn_seen then 'no_head_turn' end,
      case when type = 'off' and at - ${`${LONGEST_LIKELY_SHIFT_MS} ms`}::interval > (
        select at from shift_events as start where start.guard_id = event.guard_id and start.sequence < event.sequence
        order by start.sequence desc limit 1) then 'long_shift' end], null)
    from shift_events as event where venue_id = ${venueId} and at > ${instantAfter(now, -SHIFTS_LISTED_MS)}
  )`
  return db
    .selectFrom(items.as('item'))
    .selectAll()
    .where(
      sql<boolean>`causes <> '{}' and not exists (
        select from reviews where venue_id = ${venueId} and reviews.record_id = item.id and reviews.causes @> item.causes)`,
    )
}

const markReviewed = route(markReviewedRoute, ({ context, caller: { venueId, guardId }, params: { id } }) =>
  writeVenue(context, venueId, async ({ db, now }) => {
    const { causes } = await found('record to review', selectUnreviewed(db, venueId, now).where('id', '=', id))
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
      readPage(selectUnreviewed(context.db, caller.venueId, context.now()), { by: ['at', 'id'], cursor }),
    ),
    markReviewed,
  ],
}
