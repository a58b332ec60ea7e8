/**
 * A computer with a flat clock battery can start in any year, and retention would then delete everything. So jobs wait
 * whenever the date is far from the last one trusted, until a phone's own clock agrees with it.
 */
import { DAY_MS, HOUR_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../context'

const LONGEST_UNCONFIRMED_GAP_MS = 2 * DAY_MS

export async function trustDate(context: Context): Promise<void> {
  const at = context.now()
  await context.db
    .insertInto('trustedTime')
    .values({ at })
    .onConflict((conflict) => conflict.column('onlyRow').doUpdateSet({ at }))
    .execute()
}

export async function confirmDate(context: Context, phoneTime: string): Promise<void> {
  const at = context.now()
  if (Math.abs(Date.parse(phoneTime) - Date.parse(at)) > DAY_MS) return
  await context.db
    .updateTable('trustedTime')
    .set({ at })
    .where((row) => row.not(row.between('at', instantAfter(at, -HOUR_MS), instantAfter(at, HOUR_MS))))
    .execute()
}

export async function isDateTrusted(context: Context): Promise<boolean> {
  const trusted = await context.db.selectFrom('trustedTime').select('at').executeTakeFirst()
  return !trusted || Math.abs(Date.parse(context.now()) - Date.parse(trusted.at)) <= LONGEST_UNCONFIRMED_GAP_MS
}
