import { PHOTO_LINK_MINUTES, Refusal, type Route } from '@venue-door/protocol'
import { MINUTE_MS } from '@venue-door/rules'
import type { Context } from '../context'

/** Anyone who holds the link can read these, so they name records and never people. */
export type LinkClaims = Readonly<Record<string, string>>

type Target = Pick<Route, 'path'> & { method: string }

const audienceOf = ({ method, path }: Target): string => `${method} ${path}`

/** A link, relative to the server's address, that opens one `signed-link` route for a short while. */
export async function signLink(context: Context, target: Route, claims: LinkClaims): Promise<string> {
  const token = await context.signer.sign(audienceOf(target), { claims }, PHOTO_LINK_MINUTES * MINUTE_MS)
  return `${target.path}?token=${token}`
}

export async function readLink(context: Context, target: Target, token: unknown): Promise<LinkClaims> {
  const link = await context.signer.verify<{ claims: LinkClaims }>([audienceOf(target)], String(token))
  if (!link) throw new Refusal('unauthenticated', 'This link has expired, or is not valid')
  return link.claims
}
