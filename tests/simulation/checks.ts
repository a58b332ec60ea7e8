/** What must be true of a night. Nothing here uses the product's own rules to work out an answer. */
import sharp from 'sharp'
import { expect } from 'vitest'
import { readPhotoFile } from '../../apps/server/src/features/photos/files'
import type { Deed, Night } from './night'

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id)
/** In July, 06:00 in Sydney is 20:00 UTC. */
const nightOf = (at: string): string => new Date(Date.parse(at) + 4 * 3_600_000).toISOString().slice(0, 10)

function deltaOf({ type, data }: Deed): number {
  if (type === 'counter.change') return Number(data.delta)
  return type === 'entry.record' && data.outcome === 'allowed' ? 1 : 0
}

/** At every step, whatever has gone wrong: a guard's own records never vanish, double, or come back once deleted. */
export function checkScreens({ phones, deeds, setAside }: Night): void {
  for (const phone of phones) {
    const { view, sync } = phone.state
    if (!view) continue
    for (const rows of [view.entries, view.counterEvents, view.bans, view.inspections, view.incidents]) {
      expect(new Set(idsOf(rows)).size, 'a record shows twice').toBe(rows.length)
    }
    const saved = deeds.filter((deed) => deed.phone === phone && deed.outcome === 'saved')
    const deletions = saved.filter(({ type, id }) => type === 'inspection.delete' && !setAside.has(id))
    const deleted = deletions.map(({ data }) => data.recordId)
    const returned = idsOf(view.inspections).filter((id) => deleted.includes(id))
    expect(returned, 'a deleted inspection shows').toEqual([])
    // A wiped phone shows only what is unsent.
    if (sync.syncedAt === null || view.night > '2026-07-21') continue
    const shown = idsOf(view.entries)
    const missing = idsOf(saved.filter(({ type, id }) => type === 'entry.record' && !shown.includes(id)))
    expect(missing, 'a saved entry does not show').toEqual([])
  }
}

interface Stored {
  id: string
  guardId: string
  at: string
  sequence?: number
}

async function readServer({ host: { server } }: Night) {
  const { db } = server
  return {
    entries: await db.selectFrom('entries').selectAll().execute(),
    events: await db.selectFrom('counterEvents').selectAll().execute(),
    bans: await db.selectFrom('bans').selectAll().select(['raisedBy as guardId', 'createdAt as at']).execute(),
    inspections: await db.selectFrom('inspections').selectAll().select('createdAt as at').execute(),
    incidents: await db.selectFrom('incidents').selectAll().select('createdAt as at').execute(),
    notes: await db.selectFrom('incidentAdditions').selectAll().execute(),
    photos: await db.selectFrom('photos').selectAll().orderBy('path').execute(),
    occupancy: await db.selectFrom('nightOccupancy').selectAll().execute(),
  }
}
type OnServer = Awaited<ReturnType<typeof readServer>>

async function checkRecords(night: Night, server: OnServer): Promise<void> {
  const { entries, events, bans, inspections, incidents, notes } = server
  const counts = events.filter(({ entryId }) => entryId === null)
  const stored: Stored[] = [...entries, ...counts, ...bans, ...inspections, ...incidents, ...notes]
  const unexplained = new Set(idsOf(stored))

  for (const deed of night.deeds) {
    const name = `${deed.type} ${deed.id}`
    if (deed.type === 'inspection.delete') {
      const deletedAt = inspections.find(({ id }) => id === deed.data.recordId)?.deletedAt
      if (deed.outcome === 'saved') expect(deletedAt, `${name} is lost`).toBeTruthy()
      continue
    }
    const copies = stored.filter(({ id }) => id === deed.id)
    unexplained.delete(deed.id)
    if (deed.outcome === 'unknown' && copies.length === 0) continue
    expect(copies.length, `${name} is lost or doubled`).toBe(deed.outcome === 'failed' ? 0 : 1)
    if (deed.outcome === 'failed') continue
    expect(copies[0]?.guardId, `${name} has the wrong author`).toBe(deed.authorId)
    if (deed.at) expect(copies[0]?.at, `${name} has the wrong time`).toBe(deed.at)

    const widths: number[] = []
    for (const { path } of server.photos.filter((photo) => photo.recordId === deed.id && photo.status === 'stored')) {
      const file = await readPhotoFile(night.host.server.context, path)
      widths.push(file ? (await sharp(file).metadata()).width : 0)
    }
    expect(widths, `${name} lacks its photos`).toEqual(deed.photoWidths)
  }
  expect([...unexplained], 'the server has records that nobody made').toEqual([])

  // What a restore lost arrives again after newer records, and takes its place in the log by its time alone.
  if (night.wasRestored) return
  const arrivalOf = new Map([...entries, ...counts].map(({ id, sequence }) => [id, sequence]))
  for (const phone of night.phones) {
    const made = night.deeds.filter((deed) => deed.phone === phone && !night.setAside.has(deed.id))
    const arrivals = made.flatMap(({ id }) => arrivalOf.get(id) ?? [])
    expect(arrivals, 'records arrived out of order').toEqual(arrivals.toSorted((a, b) => a - b))
  }
}

function checkOccupancy(night: Night, { events, entries, occupancy }: OnServer): Record<string, number> {
  const allowed = entries.filter(({ outcome }) => outcome === 'allowed')
  expect(idsOf(events.filter(({ entryId }) => entryId !== null)).sort()).toEqual(idsOf(allowed).sort())
  const inside: Record<string, number> = {}
  for (const { id, at } of events.toSorted((a, b) => a.at.localeCompare(b.at) || a.sequence - b.sequence)) {
    const delta = deltaOf(night.deeds.find((deed) => deed.id === id) as Deed)
    inside[nightOf(at)] = Math.max(0, (inside[nightOf(at)] ?? 0) + delta)
  }
  expect(Object.fromEntries(occupancy.map((row) => [row.night, row.inside])), 'occupancy is wrong').toEqual(inside)
  return inside
}

/** After healing: the server has each record once, and every phone shows just what the server has. */
export async function checkOutcome(night: Night): Promise<void> {
  const server = await readServer(night)
  await checkRecords(night, server)
  const inside = checkOccupancy(night, server)

  const tonight = nightOf(new Date(night.time.nowMs()).toISOString())
  const liveBans = server.bans.filter(({ status }) => status === 'pending' || status === 'active')
  const withStatus = (bans: readonly { id: string; status: string }[]) => bans.map((ban) => ban.id + ban.status).sort()
  for (const { state, view } of night.phones) {
    expect(state, 'a phone has not caught up').toMatchObject({
      attention: [],
      session: { mode: 'full' },
      sync: { connection: 'online', unsentCount: 0, pendingPhotoCount: 0 },
      view: { night: tonight, venue: { occupancy: inside[tonight] ?? 0 } },
    })
    expect(idsOf(view.entries).sort()).toEqual(idsOf(server.entries).sort())
    expect(withStatus(view.bans)).toEqual(withStatus(liveBans))
    expect(idsOf(view.inspections).sort()).toEqual(idsOf(server.inspections.filter((row) => !row.deletedAt)).sort())
    expect(view, 'the phones disagree').toEqual(night.phones[0]?.view)
  }
}
