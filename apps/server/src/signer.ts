import { webcrypto } from 'node:crypto'
import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose'
import type { Clock } from './context'

/** JWTs under the server's signing secret. A token's audience is the one use it is good for. */
export interface Signer {
  sign(audience: string, claims: object, lifetimeMs: number): Promise<string>
  /** `null` for a token that is forged, expired, or meant for another use. */
  verify<Claims>(audiences: string[], token: string): Promise<(Claims & { aud: string }) | null>
}

const VERIFIED_TOKENS_KEPT = 2_000

export async function createSigner(secret: Uint8Array, clock: Clock): Promise<Signer> {
  const key = await webcrypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ])
  // A phone sends one token for minutes on end, and each signature check waits for a thread that photos keep busy.
  const verified = new Map<string, JWTPayload>()

  return {
    sign: (audience, claims, lifetimeMs) =>
      new SignJWT(claims as JWTPayload)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setIssuedAt(new Date(clock.nowMs()))
        .setExpirationTime(new Date(clock.nowMs() + lifetimeMs))
        .sign(key),

    async verify<Claims>(audience: string[], token: string) {
      const currentDate = new Date(clock.nowMs())
      const known = verified.get(token)
      if (known && audience.includes(String(known.aud)) && Number(known.exp) * 1_000 > currentDate.getTime()) {
        return known as Claims & { aud: string }
      }
      try {
        const { payload } = await jwtVerify(token, key, { audience, currentDate, algorithms: ['HS256'] })
        if (verified.size >= VERIFIED_TOKENS_KEPT) verified.clear()
        verified.set(token, payload)
        return payload as Claims & { aud: string }
      } catch (error) {
        if (error instanceof errors.JOSEError) return null
        throw error
      }
    },
  }
}
