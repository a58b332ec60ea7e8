import type { Command } from '@venue-door/protocol'

/**
 * - `queued`: waiting for its turn
 * - `refused`, `keeps-failing`: set aside, under "Needs attention"
 * - `sent`: the server has it, but no pull has shown that yet
 * - `pulled`: the synced rows include it, and only its photos are left to see to
 */
export type ItemStatus = 'queued' | 'refused' | 'keeps-failing' | 'sent' | 'pulled'

export interface OutboxItem {
  /** The phone's order. */
  seq: number
  authorId: string
  command: Command
  status: ItemStatus
  /** Why it, or a photo of it, was set aside. */
  message: string
  photoPaths: string[]
  pendingPhotoPaths: string[]
  refusedPhotoPaths: string[]
  /** How often a pull has shown the server still waiting for a photo that it had accepted. */
  timesPhotosLost: number
}

export function recordIdOf({ localId, data }: Command): string {
  return 'recordId' in data ? data.recordId : localId
}

export function isSent({ status }: OutboxItem): boolean {
  return status === 'sent' || status === 'pulled'
}

export function isSetAside({ status }: OutboxItem): boolean {
  return status === 'refused' || status === 'keeps-failing'
}

/** The server has the command and all its photos. */
export function isDelivered(item: OutboxItem): boolean {
  return isSent(item) && item.pendingPhotoPaths.length === 0 && item.refusedPhotoPaths.length === 0
}

/** A record of what happened stands even when the server refuses it. A deletion, head count or sign-off does not. */
export function isFact({ type }: Command): boolean {
  return type !== 'counter.set' && type !== 'incident.signOff' && !type.endsWith('.delete')
}

/** As it was before it was first sent. */
export function queuedAfresh(item: Pick<OutboxItem, 'seq' | 'authorId' | 'command' | 'photoPaths'>): OutboxItem {
  const photos = { pendingPhotoPaths: item.photoPaths, refusedPhotoPaths: [], timesPhotosLost: 0 }
  return { ...item, ...photos, status: 'queued', message: '' }
}
