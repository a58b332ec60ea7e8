import type { RouteInput, RouteOutput } from '@venue-door/protocol'
import { changePasswordRoute, loginRoute, redeemCodeRoute, setupRoute } from '@venue-door/protocol/routes/auth'
import { assessPatron } from '@venue-door/rules'
import { Api, toServerUrl } from './api'
import { stateReader } from './client-state'
import { Device } from './device'
import { type DoorClient, Unreachable } from './door-client'
import { compose } from './outbox/compose'
import { dismissItem, retryItem } from './outbox/resolve-attention'
import type { Ports } from './ports'
import { signInAgain } from './session/session'
import { Site } from './site/site'
import { migrate } from './store/migrations'
import { readSettings } from './store/settings'
import { Engine } from './sync/engine'

type SignInRoute = typeof loginRoute | typeof setupRoute | typeof redeemCodeRoute

async function resume(device: Device): Promise<Engine> {
  await migrate(device.ports.sql)
  const settings = await readSettings(device.db)
  const sites = await Site.loadAll(device)
  const lastRecordTimes = sites.map(({ outbox }) => Date.parse(outbox.items.at(-1)?.command.at ?? '') || 0)
  device.clock.resume(settings.clock, Math.max(0, ...lastRecordTimes))
  device.errorReports.resume(settings.errorReports)
  const engine = new Engine(device)
  await engine.accounts.resume(sites, settings.lastUse)
  await engine.start(sites)
  return engine
}

/** Opens what the phone has saved and starts syncing. It never waits for the network. Throws `NewerFormat`. */
export async function openDoorClient(ports: Ports): Promise<DoorClient> {
  const device = new Device(ports)
  const engine = await resume(device)
  const { accounts, puller } = engine
  const { clock } = device

  const listeners = new Set<() => void>()
  const readState = stateReader(device, engine)
  let state = readState()
  device.publish = () => {
    const earlier = state
    state = readState()
    if (state === earlier) return
    for (const listener of [...listeners]) {
      try {
        listener()
      } catch (error) {
        // A screen's fault must not make a save that succeeded look as if it had failed.
        device.reportError('crash', error)
      }
    }
  }

  async function signInBy<R extends SignInRoute>(route: R, typedUrl: string, body: object): Promise<RouteOutput<R>> {
    const api = new Api(ports.network, toServerUrl(typedUrl))
    const input = { body: { ...body, deviceId: ports.deviceId } } as RouteInput<R>
    const reply = await api.call(route, input)
    const { guard } = reply as RouteOutput<SignInRoute>
    const site = await engine.siteAt(api.serverUrl, guard.venueId)
    await accounts.admit(site, reply as RouteOutput<SignInRoute>)
    const sync = engine.syncOf(site)
    sync.couriers.revive(guard.id)
    void sync.send()
    await puller.started
    return reply
  }

  /** Without the venue there is nothing to show, so the guard is asked to try again. */
  async function requireVenue(): Promise<void> {
    if (state.view) return
    await accounts.signOut()
    throw puller.failure ?? new Unreachable()
  }

  return {
    deviceId: ports.deviceId,
    now: () => clock.now(),
    newId: () => ports.newId(),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    async signIn(serverUrl, credentials) {
      await signInBy(loginRoute, serverUrl, credentials)
      await requireVenue()
    },
    async setUp(serverUrl, body) {
      // The key is shown only this once, so a first pull that fails must not lose it. The pull keeps trying.
      const { recoveryKey } = await signInBy(setupRoute, serverUrl, body)
      return { recoveryKey }
    },
    async redeemCode(serverUrl, body) {
      // Nor can a code be used twice.
      const { email } = await signInBy(redeemCodeRoute, serverUrl, body)
      return { email }
    },
    async changePassword(body) {
      const session = accounts.requireSession()
      await accounts.admit(session.site, await session.call(changePasswordRoute, { body }))
    },
    signOut: () => accounts.signOut(),
    setPin: (pin) => accounts.setPin(pin),
    takeOver: (guardId, pin) => accounts.takeOver(guardId, pin),

    assess(patron) {
      const { replica, state: site } = accounts.requireSession().site
      if (!site.venue || !site.calendar) throw signInAgain()
      return assessPatron({
        patron,
        bans: replica.banIndex,
        tonight: replica.entryIndex,
        minAge: site.venue.minAge,
        calendar: site.calendar,
        now: clock.now(),
        deviceNow: clock.ownNow(),
      })
    },
    async submit(submission) {
      const { site, guardId, mode } = accounts.requireSession()
      const guard = site.state.members[guardId]?.guard
      if (!guard || !site.state.venue) throw signInAgain()
      const at = clock.now()
      const doubts = { isClockSuspect: clock.warning() !== null, isBanListComplete: site.state.syncedAt !== null }
      const item = compose(submission, { guard, mode, at, ...doubts })
      try {
        await site.outbox.add(item)
      } catch (error) {
        device.reportError('storage', error)
        throw error
      }
      engine.syncOf(site).pusher.noteNewCommand()
    },
    async retry(localId) {
      const session = accounts.requireSession()
      await retryItem(device, engine.syncOf(session.site), session, localId)
    },
    async dismiss(localId) {
      const session = accounts.requireSession()
      await dismissItem(device, engine.syncOf(session.site), session, localId)
    },
    syncNow: () => engine.syncNow(),

    async call(route, input, { changesNothing = route.method === 'GET', timeoutMs } = {}) {
      if (route.access === 'public' && accounts.site) return accounts.site.api.call(route, input, { timeoutMs })
      const session = accounts.requireSession()
      if (changesNothing) return session.call(route, input, timeoutMs)
      // The call may be about a record that is still in the outbox, such as a ban that is being approved.
      if (device.connection === 'online') await engine.syncOf(session.site).pusher.loop.run()
      const reply = await session.call(route, input, timeoutMs)
      await puller.loop.run()
      return reply
    },
    async loadPhoto(path, size) {
      const { session } = accounts
      return session ? engine.syncOf(session.site).photoCache.load(path, size) : null
    },
    reportError: (kind, error) => device.reportError(kind, error),
    close: () => device.close(),
  }
}
