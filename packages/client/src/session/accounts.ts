import { Refusal } from '@venue-door/protocol'
import { logoutRoute, type Session as SignInReply } from '@venue-door/protocol/routes/auth'
import { MAX_WRONG_PINS, NewPin, PIN_MESSAGES, setPinRoute } from '@venue-door/protocol/routes/takeover'
import { isRefusal } from '../api'
import type { Device } from '../device'
import type { SignedOut } from '../door-client'
import type { Site } from '../site/site'
import { type Settings, saveSetting } from '../store/settings'
import { fitsPinCheck, mayTakeOver, pinCheckFor } from './pins'
import { type Credentials, confirmPin, NO_CREDENTIALS, Session, type SessionEvents, signInAgain } from './session'

const SESSION_KEY = 'session'
/** A guard at the door waits this long for the server, and then gets door work without it. */
const TAKEOVER_TIMEOUT_MS = 3_000

interface SavedSession {
  siteId: number
  guardId: string
  credentials: Credentials
}

/** Who has the phone, and how it passes from one guard to the next. */
export class Accounts {
  session: Session | null = null
  /** Where somebody is signed in, or last was. */
  site: Site | null = null
  reason: SignedOut['reason'] = null
  private lastSave: Promise<void> = Promise.resolve()

  private readonly events: SessionEvents = {
    onChange: async (session) => {
      if (session === this.session) await this.saveSession()
    },
    onEnded: async (session, reason) => {
      if (session !== this.session) return
      if (reason) await this.bar(session.site, session.guardId, reason)
      else await this.signOut()
    },
  }

  constructor(
    private readonly device: Device,
    private readonly onSessionChange: () => void,
  ) {}

  async resume(sites: Site[], lastUse: Settings['lastUse'] | undefined): Promise<void> {
    this.site = sites.find(({ id }) => id === lastUse?.siteId) ?? null
    this.reason = lastUse?.reason ?? null
    const saved: SavedSession | null = JSON.parse((await this.device.ports.secrets.get(SESSION_KEY)) ?? 'null')
    if (!saved) return
    // A keychain can outlive the app's database, and a sign-in or a wipe can be cut short.
    const { site } = this
    if (site?.id === saved.siteId && site.state.venue && site.state.lastGuardId === saved.guardId && !this.reason) {
      this.session = new Session(site, saved.guardId, saved.credentials, this.events)
    } else {
      await this.saveSession()
    }
  }

  requireSession(): Session {
    if (!this.session) throw signInAgain()
    return this.session
  }

  /** After the server has accepted a password. */
  async admit(site: Site, { guard, accessToken, refreshToken, ...reply }: SignInReply): Promise<void> {
    await site.saveToken('upload', guard.id, reply.uploadToken)
    await site.saveToken('takeover', guard.id, reply.takeoverToken)
    await this.device.db.write((tx) => {
      const { members } = site.state
      const member = {
        guard,
        signedInAt: reply.serverTime,
        pinCheck: members[guard.id]?.pinCheck ?? null,
        wrongPins: 0,
      }
      return site.save(tx, { members: { ...members, [guard.id]: member } })
    }, 'urgent')
    await this.begin(site, guard.id, { ...NO_CREDENTIALS, accessToken, refreshToken })
  }

  async signOut(): Promise<void> {
    this.replaceSession(null)
    await this.saveSession()
  }

  async setPin(pin: string): Promise<void> {
    const session = this.requireSession()
    const problem = NewPin.safeParse(pin).error?.issues[0]?.message
    if (problem) throw new Refusal('invalid', problem, 'pin')
    await session.call(setPinRoute, { body: { pin } })
    const pinCheck = pinCheckFor(pin, this.device.ports.newId())
    await session.site.updateMember(session.guardId, () => ({ pinCheck }))
  }

  async takeOver(guardId: string, pin: string): Promise<void> {
    const { site } = this
    const member = site?.state.members[guardId]
    if (!site || !member?.pinCheck || !mayTakeOver(member, this.device.clock.nowMs())) {
      throw new Refusal('unauthenticated', PIN_MESSAGES.needsPassword)
    }
    // The try is counted before it is judged, so that neither closing the app nor a burst of tries gains one.
    let tries = 0
    await site.updateMember(guardId, ({ wrongPins }) => {
      tries = wrongPins + 1
      return { wrongPins: tries }
    })
    if (tries > MAX_WRONG_PINS) throw new Refusal('unauthenticated', PIN_MESSAGES.locked)
    if (!fitsPinCheck(pin, member.pinCheck)) {
      throw new Refusal('wrong_credentials', PIN_MESSAGES.wrong(MAX_WRONG_PINS - tries), 'pin')
    }
    const credentials = await this.credentialsFor(site, guardId, pin)
    await site.updateMember(guardId, () => ({ wrongPins: 0 }))
    await this.begin(site, guardId, credentials)
  }

  /** The server has said that a guard is disabled, or that this phone is revoked. */
  async bar(site: Site, guardId: string, reason: NonNullable<SignedOut['reason']>): Promise<void> {
    const isWholePhone = reason === 'device_revoked'
    const hadThePhone = isWholePhone || site.state.lastGuardId === guardId
    if (hadThePhone && site === this.site) {
      this.reason = reason
      this.replaceSession(null)
      this.device.publish()
    }
    if (hadThePhone) await site.wipe()
    for (const id of isWholePhone ? Object.keys(site.state.members) : [guardId]) {
      await site.updateMember(id, () => ({ pinCheck: null }))
    }
    if (!hadThePhone || site !== this.site) return
    await this.device.db.write((tx) => saveSetting(tx, 'lastUse', { siteId: site.id, reason: this.reason }))
    await this.saveSession()
  }

  private async credentialsFor(site: Site, guardId: string, pin: string): Promise<Credentials> {
    try {
      return await confirmPin(site, guardId, pin, TAKEOVER_TIMEOUT_MS)
    } catch (error) {
      if (isRefusal(error, 'account_disabled', 'device_revoked')) {
        await this.bar(site, guardId, error.code as NonNullable<SignedOut['reason']>)
      } else if (isRefusal(error, 'unauthenticated', 'not_found')) {
        await site.updateMember(guardId, () => ({ pinCheck: null }))
      } else if (!isRefusal(error, 'wrong_credentials', 'invalid')) {
        return { ...NO_CREDENTIALS, unconfirmedPin: pin }
      }
      throw error
    }
  }

  private async begin(site: Site, guardId: string, credentials: Credentials): Promise<void> {
    await this.device.db.write(async (tx) => {
      await site.save(tx, { lastGuardId: guardId })
      await saveSetting(tx, 'lastUse', { siteId: site.id, reason: null })
      tx.onCommit(() => {
        this.site = site
        this.reason = null
        this.replaceSession(new Session(site, guardId, credentials, this.events))
      })
    }, 'urgent')
    await this.saveSession()
  }

  private replaceSession(session: Session | null): void {
    const earlier = this.session
    this.session = session
    if (earlier) {
      earlier.hasEnded = true
      const { refreshToken } = earlier.credentials
      // Offline the server is not told, but the phone's copy of the token is gone either way.
      if (refreshToken) earlier.site.api.call(logoutRoute, { body: { refreshToken } }).catch(() => undefined)
    }
    this.onSessionChange()
  }

  /** Saves take turns, and each writes the session as it is by then, so an old one can never come back. */
  private saveSession(): Promise<void> {
    const { secrets } = this.device.ports
    this.device.publish()
    const save = async (): Promise<void> => {
      const { session } = this
      if (this.device.isClosed) return
      if (!session) return secrets.remove(SESSION_KEY)
      const saved: SavedSession = {
        siteId: session.site.id,
        guardId: session.guardId,
        credentials: session.credentials,
      }
      return secrets.set(SESSION_KEY, JSON.stringify(saved))
    }
    this.lastSave = this.lastSave.then(save, save)
    return this.lastSave
  }
}
