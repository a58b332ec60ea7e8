import { sha256 } from '@noble/hashes/sha2.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'
import { MAX_WRONG_PINS, TAKEOVER_DAYS } from '@venue-door/protocol/routes/takeover'
import { DAY_MS } from '@venue-door/rules'
import type { KnownGuard } from '../door-client'
import type { Member } from '../site/site-state'

/**
 * What checks a PIN offline. No hash can hide six digits from someone who copies the phone's storage, so this keeps
 * only twelve bits of one. About 240 PINs fit it, and only the server, which allows five tries, knows which is right.
 */
export interface PinCheck {
  salt: string
  digest: number
}

export function pinCheckFor(pin: string, salt: string): PinCheck {
  const [high = 0, low = 0] = sha256(utf8ToBytes(`${salt}:${pin}`))
  return { salt, digest: (high << 4) | (low >> 4) }
}

export function fitsPinCheck(pin: string, { salt, digest }: PinCheck): boolean {
  return pinCheckFor(pin, salt).digest === digest
}

export function mayTakeOver({ guard, pinCheck, signedInAt }: Member, nowMs: number): boolean {
  return guard.active && pinCheck !== null && nowMs - Date.parse(signedInAt) < TAKEOVER_DAYS * DAY_MS
}

export function listKnownGuards(members: Record<string, Member>, nowMs: number): KnownGuard[] {
  return Object.values(members)
    .filter((member) => mayTakeOver(member, nowMs))
    .map(({ guard, wrongPins }) => ({
      guardId: guard.id,
      displayName: guard.displayName,
      isLocked: wrongPins >= MAX_WRONG_PINS,
    }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName))
}
