import { uploadLinksRoute, uploadPhotoRoute } from '@venue-door/protocol/routes/photos'
import { isRefusal } from '../api'
import type { Device } from '../device'
import { Unreachable } from '../door-client'
import { backOffMs, inParallel, Loop } from '../loop'
import { type Couriers, Stranded } from '../outbox/couriers'
import { isSent, type OutboxItem } from '../outbox/item'
import type { Site } from '../site/site'

interface Photo {
  path: string
  item: OutboxItem
  failures: number
  dueMs: number
}

/** By path: `null` where the server has the photo, or else why it will never take it. */
type Outcomes = Map<string, string | null>

const MAX_TRIES = 5
const LONGEST_WAIT_MS = 30_000
const PHOTOS_PER_GROUP = 48
const UPLOADS_AT_ONCE = 4
const UPLOAD_TIMEOUT_MS = 60_000

/** Uploads the photos of commands that the server has. After five failed tries a photo rests until `tryAllAgain`. */
export class Uploader {
  readonly loop: Loop
  private readonly tries = new Map<string, Pick<Photo, 'failures' | 'dueMs'>>()

  constructor(
    private readonly device: Device,
    private readonly site: Site,
    private readonly couriers: Couriers,
    private readonly onUploaded: () => void,
  ) {
    this.loop = new Loop(device, 'upload', () => this.round())
  }

  tryAllAgain(): void {
    this.tries.clear()
  }

  private async round(): Promise<number | null> {
    for (let mayGoOn = true; ; ) {
      const nowMs = this.device.ports.clock.monotonicMs()
      const photos = this.waitingPhotos()
      if (photos.length === 0) return null
      // Those that have failed go last, so that one bad photo holds up no other.
      const due = photos.filter(({ dueMs }) => dueMs <= nowMs).sort((a, b) => a.failures - b.failures)
      const authorId = due[0]?.item.authorId
      if (!mayGoOn || !authorId) {
        const soonestMs = photos.reduce((soonest, { dueMs }) => Math.min(soonest, dueMs), Infinity)
        return Math.max(backOffMs(1, LONGEST_WAIT_MS), soonestMs - nowMs)
      }
      const group = due.filter(({ item }) => item.authorId === authorId).slice(0, PHOTOS_PER_GROUP)
      mayGoOn = await this.uploadGroup(authorId, group)
    }
  }

  private waitingPhotos(): Photo[] {
    return this.site.outbox.items
      .filter((item) => isSent(item) && this.couriers.canSendFor(item.authorId))
      .flatMap((item) =>
        item.pendingPhotoPaths.map((path) => ({ path, item, failures: 0, dueMs: 0, ...this.tries.get(path) })),
      )
      .filter(({ failures }) => failures < MAX_TRIES)
  }

  /** Returns false where the next group would fare no better. */
  private async uploadGroup(authorId: string, photos: Photo[]): Promise<boolean> {
    const paths = photos.map(({ path }) => path)
    const reply = await this.couriers.call(authorId, uploadLinksRoute, { paths }).catch((error: Error) => error)
    if (reply instanceof Stranded) return true
    if (reply instanceof Error) {
      for (const photo of photos) this.noteFailure(photo, reply)
      return false
    }

    const links = new Map(reply.links.map((link) => [link.path, link]))
    const outcomes: Outcomes = new Map()
    const mayGoOn = await inParallel(photos, UPLOADS_AT_ONCE, async (photo) => {
      const link = links.get(photo.path)
      if (link?.status === 'wanted') return this.upload(photo, link.url, outcomes)
      if (link?.status === 'settled') outcomes.set(photo.path, null)
      // The server has lost the record, which the next pull will find out.
      else this.noteFailure(photo, new Error('The server does not know of a photo'))
      return true
    })
    if (outcomes.size > 0) await this.save(photos, outcomes)
    return mayGoOn
  }

  private async upload(photo: Photo, url: string, outcomes: Outcomes): Promise<boolean> {
    try {
      const bytes = await this.site.outbox.readPhoto(photo.path, 'background')
      await this.site.api.callAt(uploadPhotoRoute, url, bytes, { timeoutMs: UPLOAD_TIMEOUT_MS })
      outcomes.set(photo.path, null)
      return true
    } catch (error) {
      if (isRefusal(error, 'invalid', 'too_large')) {
        outcomes.set(photo.path, error.message)
        return true
      }
      this.noteFailure(photo, error)
      return !(error instanceof Unreachable || isRefusal(error, 'out_of_space', 'busy', 'slow_down'))
    }
  }

  private noteFailure({ path, failures: earlier }: Photo, error: unknown): void {
    const failures = earlier + 1
    const dueMs = this.device.ports.clock.monotonicMs() + backOffMs(failures, LONGEST_WAIT_MS)
    this.tries.set(path, { failures, dueMs })
    if (failures === MAX_TRIES) this.device.reportError('upload', error)
  }

  private async save(photos: Photo[], outcomes: Outcomes): Promise<void> {
    const localIds = new Set(photos.filter(({ path }) => outcomes.has(path)).map(({ item }) => item.command.localId))
    await this.device.db.write((tx) =>
      this.site.outbox.change(tx, localIds, (item) => {
        // A restore has queued it again meanwhile, so this upload may be among what was lost.
        if (!isSent(item)) return item
        const refused = item.pendingPhotoPaths.filter((path) => outcomes.get(path))
        return {
          ...item,
          message: outcomes.get(refused[0] ?? '') ?? item.message,
          pendingPhotoPaths: item.pendingPhotoPaths.filter((path) => !outcomes.has(path)),
          refusedPhotoPaths: [...item.refusedPhotoPaths, ...refused],
        }
      }),
    )
    for (const path of outcomes.keys()) this.tries.delete(path)
    this.onUploaded()
  }
}
