/** What a guard can do about an item under "Needs attention". */
import { MESSAGES, Refusal } from '@venue-door/protocol'
import type { Device } from '../device'
import type { Session } from '../session/session'
import type { SiteSync } from '../sync/site-sync'
import { listAttention } from './attention'
import { isSent } from './item'

function isSupervisor({ site, guardId, mode }: Session): boolean {
  return mode === 'full' && site.state.members[guardId]?.guard.role === 'supervisor'
}

export async function retryItem({ db }: Device, sync: SiteSync, session: Session, localId: string): Promise<void> {
  const { outbox } = sync.site
  const item = outbox.get(localId)
  if (!item) return
  if (sync.couriers.stranded.has(item.authorId)) {
    if (!isSupervisor(session)) throw new Refusal('forbidden', MESSAGES.forbidden)
    sync.couriers.sendThrough(session, item.authorId)
  }
  if (item.refusedPhotoPaths.length > 0) {
    await db.write((tx) =>
      outbox.change(tx, [localId], (latest) => ({
        ...latest,
        pendingPhotoPaths: [...latest.pendingPhotoPaths, ...latest.refusedPhotoPaths],
        refusedPhotoPaths: [],
      })),
    )
  }
  sync.pusher.tryAgain(localId)
  sync.uploader.tryAllAgain()
  await sync.send()
}

export function dismissItem({ db }: Device, sync: SiteSync, session: Session, localId: string): Promise<void> {
  const { outbox } = sync.site
  return db.write(async (tx) => {
    const item = outbox.get(localId)
    const listed = listAttention(outbox, sync.couriers.stranded).find((other) => other.localId === localId)
    if (!item || !listed) return
    if (!listed.canDismiss) throw new Refusal('forbidden', 'A record is kept until the server has it')
    const isAuthor = session.mode === 'full' && session.guardId === item.authorId
    if (!isAuthor && !isSupervisor(session)) throw new Refusal('forbidden', MESSAGES.forbidden)
    if (!isSent(item)) return outbox.remove(tx, [item])
    const photoPaths = item.photoPaths.filter((path) => !item.refusedPhotoPaths.includes(path))
    return outbox.put(tx, [{ ...item, photoPaths, refusedPhotoPaths: [] }])
  }, 'urgent')
}
