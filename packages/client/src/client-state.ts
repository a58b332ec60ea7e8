import type { Device } from './device'
import type { AttentionItem, ClientState } from './door-client'
import { listAttention } from './outbox/attention'
import { isSent, type OutboxItem } from './outbox/item'
import type { Outbox } from './outbox/outbox'
import { listKnownGuards } from './session/pins'
import { memoised, reuseIfEqual, reuseIfSame } from './stable'
import type { Engine } from './sync/engine'

const NONE: readonly never[] = []

/** Returns a function that gives the state as it is now. Whatever has not changed keeps its identity. */
export function stateReader(device: Device, engine: Engine): () => ClientState {
  const backlogOf = memoised((items: readonly OutboxItem[]) => ({
    unsentCount: items.reduce((total, item) => total + (isSent(item) ? 0 : 1), 0),
    pendingPhotoCount: items.reduce((total, item) => total + item.pendingPhotoPaths.length, 0),
  }))
  const attentionOf = memoised(
    (outbox: Outbox, _items: unknown, stranded: ReadonlyMap<string, string>): readonly AttentionItem[] => {
      const list = listAttention(outbox, stranded)
      return list.length > 0 ? list : NONE
    },
  )

  let last: ClientState | undefined
  return () => {
    const { site, session, reason } = engine.accounts
    const nowMs = device.clock.nowMs()
    const member = session?.site.state.members[session.guardId]
    const view = member ? session.site.view() : null
    const isSignedIn = site && session && member && view
    last = reuseIfSame<ClientState>(last, {
      serverUrl: site?.api.serverUrl ?? null,
      session: reuseIfEqual<ClientState['session']>(
        last?.session,
        isSignedIn
          ? { status: 'signed-in', guard: member.guard, mode: session.mode, hasPin: member.pinCheck !== null }
          : { status: 'signed-out', reason },
      ),
      knownGuards: reuseIfEqual(last?.knownGuards, listKnownGuards(site?.state.members ?? {}, nowMs)),
      view,
      sync: reuseIfSame(last?.sync, {
        connection: device.connection,
        syncedAt: site?.state.syncedAt ?? null,
        version: site?.state.version ?? 0,
        ...backlogOf(site?.outbox.items ?? NONE),
        clockWarning: device.clock.warning(),
      }),
      attention: isSignedIn ? attentionOf(site.outbox, site.outbox.items, engine.syncOf(site).couriers.stranded) : NONE,
    })
    return last
  }
}
