import { randomUUID } from 'node:crypto'
import { type Guard, Refusal, type RouteRequest } from '@venue-door/protocol'
import type { Session, setupRoute } from '@venue-door/protocol/routes/auth'
import type { VenueSettings } from '@venue-door/protocol/routes/venue'
import type { z } from 'zod'
import type { Context } from '../../context'
import type { Db } from '../../db/tables'
import { requireKnownZone } from '../venue/calendar'
import { beginVenueWrite } from '../venue/write-venue'
import { findCode, issueCode } from './codes'
import { addGuard, type NewGuard } from './guards'
import { hashPassword } from './passwords'
import { startSession } from './sessions'

type Settings = z.output<typeof VenueSettings>
type FirstSupervisor = Omit<NewGuard, 'role'>

export async function needsSetup({ db }: Context): Promise<boolean> {
  return (await db.selectFrom('venues').select('id').limit(1).executeTakeFirst()) === undefined
}

/** The token of a one-time set-up link, for the first venue or for another. */
export async function createSetupToken(context: Context): Promise<string> {
  const purpose = (await needsSetup(context)) ? 'first_venue' : 'another_venue'
  return (await issueCode({ db: context.db, now: context.now() }, { purpose, accountId: null }, 6)).code
}

async function insertVenue(context: Context, db: Db, settings: Settings, supervisor: FirstSupervisor): Promise<Guard> {
  requireKnownZone(settings.timeZone, 'venue.timeZone')
  const id = randomUUID()
  await db
    .insertInto('venues')
    .values({ ...settings, id, createdAt: context.now(), version: 0, stamp: '' })
    .execute()
  return addGuard(await beginVenueWrite(context, db, id), { ...supervisor, role: 'supervisor' })
}

/** Returns the venue's first supervisor. */
export function createVenue(context: Context, settings: Settings, supervisor: FirstSupervisor): Promise<Guard> {
  return context.db.transaction().execute((db) => insertVenue(context, db, settings, supervisor))
}

export async function useSetupLink(
  context: Context,
  { token, venue, displayName, email, password, deviceId }: RouteRequest<typeof setupRoute>['body'],
): Promise<Session & { isFirstVenue: boolean }> {
  const unusable = new Refusal('invalid', 'This set-up link is wrong, used or expired', 'token')
  const link = await findCode(context, token)
  if (!link || link.purpose === 'password') throw unusable
  const isFirstVenue = link.purpose === 'first_venue'
  const passwordHash = await hashPassword(password)
  return context.db.transaction().execute(async (db) => {
    // Each start of an empty server prints a link. Using one ends them all.
    const used = await db
      .deleteFrom('oneTimeCodes')
      .where((code) => (isFirstVenue ? code('purpose', '=', 'first_venue') : code('hash', '=', link.hash)))
      .returning('hash')
      .execute()
    if (!used.some(({ hash }) => hash === link.hash)) throw unusable
    const supervisor = await insertVenue(context, db, venue, { displayName, email, passwordHash })
    return { ...(await startSession(context, supervisor.id, deviceId, db)), isFirstVenue }
  })
}
