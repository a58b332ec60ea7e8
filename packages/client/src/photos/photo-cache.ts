import { downloadLinksRoute, downloadPhotoRoute, type PhotoSize } from '@venue-door/protocol/routes/photos'
import { isRefusal } from '../api'
import type { Device } from '../device'
import { Unreachable, type VenueView } from '../door-client'
import { inParallel, Loop } from '../loop'
import type { Session } from '../session/session'
import type { Site } from '../site/site'
import { runForAll } from '../store/database'

const PHOTOS_PER_GROUP = 24
const DOWNLOADS_AT_ONCE = 3
const DOWNLOAD_TIMEOUT_MS = 15_000
const AFTER_A_FAILURE_MS = 30_000

interface Download {
  path: string
  bytes: Uint8Array
}

/** Holds what a verdict shows offline: thumbnails of live bans' photos and of tonight's faces, and nothing else. */
export class PhotoCache {
  readonly loop: Loop
  /** The last round left photos to fetch, for want of a session or a connection. */
  isBehind = false
  /** Paths on disk. It is read when first needed, and again after a wipe. */
  private held: { paths: Set<string>; wipeCount: number } | null = null
  private readonly unavailable = new Set<string>()
  private night: string | undefined

  constructor(
    private readonly device: Device,
    private readonly site: Site,
    /** The session that may download this venue's photos, if there is one. */
    private readonly session: () => Session | null,
  ) {
    this.loop = new Loop(device, 'storage', () => this.round())
  }

  tryAllAgain(): void {
    this.unavailable.clear()
  }

  /** Last night's faces go at 06:00, online or not. */
  noteNight(night: string | undefined): void {
    if (night !== this.night) void this.loop.run()
    this.night = night
  }

  async load(path: string, size: PhotoSize): Promise<Uint8Array | null> {
    const { device, site } = this
    const own = await site.outbox.readPhoto(path, 'background')
    if (own) return own
    const sql = 'select bytes from cached_photos where site_id = ? and path = ?'
    const [{ bytes: thumbnail = null } = {}] = await device.db.read<Partial<Download>>(sql, [site.id, path])
    if (thumbnail && (size === 'thumbnail' || device.connection !== 'online')) return thumbnail
    const downloads: Download[] = []
    await this.download([path], size, downloads).catch(() => undefined)
    return downloads[0]?.bytes ?? thumbnail
  }

  private async round(): Promise<number | null> {
    for (;;) {
      const { wipeCount } = this.site
      const held = await this.heldPaths()
      const view = this.site.view()
      if (!view) return null
      const wanted = this.wantedPaths(view)
      await this.evict([...held].filter((path) => !wanted.has(path)).slice(0, PHOTOS_PER_GROUP * 8), held)
      const isMissing = (path: string): boolean => !held.has(path) && !this.unavailable.has(path)
      const missing = [...wanted].filter(isMissing).slice(0, PHOTOS_PER_GROUP)
      this.isBehind = missing.length > 0 && (!this.session() || this.device.connection !== 'online')
      if (missing.length === 0 || this.isBehind) {
        if ([...held].every((path) => wanted.has(path))) return null
        continue
      }

      const downloads: Download[] = []
      const failure = await this.download(missing, 'thumbnail', downloads).catch((error: Error) => error)
      await this.store(downloads, held, wipeCount)
      if (failure) return AFTER_A_FAILURE_MS
      for (const path of missing.filter(isMissing)) this.unavailable.add(path)
    }
  }

  /** Most useful first: the photo that each ban shows at the door, then faces, then the rest of the evidence. */
  private wantedPaths({ bans, entries, night }: VenueView): Set<string> {
    const wanted = new Set<string>()
    const want = (path: string | null, { pendingPhotoPaths }: { pendingPhotoPaths: string[] }): void => {
      if (path && !pendingPhotoPaths.includes(path)) wanted.add(path)
    }
    for (const ban of bans) want(ban.patronPhotoPath, ban)
    for (const entry of entries) {
      // This phone's own photos are still in its outbox.
      if (entry.night === night && entry.deviceId !== this.device.ports.deviceId) want(entry.facePhotoPath, entry)
    }
    for (const ban of bans) for (const path of ban.evidencePaths) want(path, ban)
    return wanted
  }

  private async heldPaths(): Promise<Set<string>> {
    const { id, wipeCount } = this.site
    if (this.held?.wipeCount !== wipeCount) {
      const rows = await this.device.db.read<{ path: string }>('select path from cached_photos where site_id = ?', [id])
      this.held = { paths: new Set(rows.map(({ path }) => path)), wipeCount }
    }
    return this.held.paths
  }

  /** Adds to `downloads` as it goes, so that what arrived before a failure is not wasted. */
  private async download(paths: string[], size: PhotoSize, downloads: Download[]): Promise<undefined> {
    const session = this.session()
    if (!session) throw new Unreachable()
    const { links } = await session.call(downloadLinksRoute, { body: { paths, size } })
    const isComplete = await inParallel(links, DOWNLOADS_AT_ONCE, async ({ path, url }) => {
      if (!url) return true
      try {
        const bytes = await this.site.api.callAt(downloadPhotoRoute, url, null, { timeoutMs: DOWNLOAD_TIMEOUT_MS })
        downloads.push({ path, bytes })
        return true
      } catch (error) {
        return isRefusal(error, 'not_found', 'server_error')
      }
    })
    if (!isComplete) throw new Unreachable()
  }

  private async store(downloads: Download[], held: Set<string>, wipeCount: number): Promise<void> {
    if (downloads.length === 0) return
    await this.device.db.write(async (tx) => {
      if (this.site.wipeCount !== wipeCount) return
      await tx.run(
        `insert or replace into cached_photos values ${downloads.map(() => '(?, ?, ?)').join(', ')}`,
        downloads.flatMap(({ path, bytes }) => [this.site.id, path, bytes]),
      )
      tx.onCommit(() => {
        for (const { path } of downloads) held.add(path)
      })
    })
  }

  private async evict(paths: string[], held: Set<string>): Promise<void> {
    if (paths.length === 0) return
    const sql = 'delete from cached_photos where site_id = ? and path in (select value from json_each(?))'
    await this.device.db.write((tx) => runForAll(tx, sql, [this.site.id], paths))
    for (const path of paths) held.delete(path)
  }
}
