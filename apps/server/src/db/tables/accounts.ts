import type { Guard } from '@venue-door/protocol'
import type { Generated } from 'kysely'
import type { Versioned } from './columns'

type GuardColumn = 'id' | 'venueId' | 'displayName' | 'role'
type GuardDefaults = { [Column in Exclude<keyof Guard, GuardColumn>]: Generated<Guard[Column]> }

export interface AccountTables {
  /** Credentials. `passwordHash` is null until an invite is redeemed; a new password starts a new generation. */
  accounts: { id: string; email: string; passwordHash: string | null; tokenGeneration: Generated<number> }
  /** An account's membership of a venue. */
  guards: Pick<Guard, GuardColumn> &
    GuardDefaults &
    Versioned & { accountId: string; askedDeviceId: Generated<string | null> }
  oneTimeCodes: {
    hash: string
    purpose: 'first_venue' | 'another_venue' | 'password'
    accountId: string | null
    expiresAt: string
  }
  endedSessions: { id: string; endedAt: string }
  loginFailures: { key: string; count: number; lastAt: string }
  pins: { guardId: string; deviceId: string; pinHash: string }
  /** Since the last right PIN, for each takeover token. */
  pinTries: { tokenId: string; count: number; firstAt: string }
  devices: {
    venueId: string
    id: string
    doorName: Generated<string>
    lastGuardId: string
    firstSeenAt: string
    lastPullAt: string | null
    unsentCount: Generated<number>
    oldestUnsentAt: string | null
    revokedAt: string | null
  }
}
