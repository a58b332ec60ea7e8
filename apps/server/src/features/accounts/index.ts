import { loginRoute, logoutRoute, redeemCodeRoute, refreshRoute, setupRoute } from '@venue-door/protocol/routes/auth'
import { HOUR_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../../context'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { changePassword } from './change-password'
import { redeemCode } from './codes'
import { checkPassword, endSession, refreshSession, startSession } from './sessions'
import { useSetupLink } from './setup'
import { FAILURES_KEPT_MS } from './throttle'
import { TOKEN_LIFETIME_MS } from './tokens'

async function forgetExpired({ db, now }: Context): Promise<void> {
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<', now()).execute()
  await db.deleteFrom('loginFailures').where('lastAt', '<', instantAfter(now(), -FAILURES_KEPT_MS)).execute()
  await db.deleteFrom('endedSessions').where('endedAt', '<', instantAfter(now(), -TOKEN_LIFETIME_MS.refresh)).execute()
}

export function accounts(recoveryKey: () => Promise<string | null> = async () => null): Feature {
  return {
    routes: [
      route(loginRoute, async ({ context, body, address }) =>
        startSession(context, await checkPassword(context, { ...body, address }), body.deviceId),
      ),
      route(refreshRoute, ({ context, body }) => refreshSession(context, body.refreshToken)),
      route(logoutRoute, async ({ context, body }) => {
        await endSession(context, body.refreshToken)
        return {}
      }),
      changePassword,
      route(redeemCodeRoute, ({ context, body }) => redeemCode(context, body)),
      route(setupRoute, async ({ context, body }) => {
        const session = await useSetupLink(context, body)
        return { ...session, recoveryKey: session.isFirstVenue ? await recoveryKey() : null }
      }),
    ],
    jobs: [{ name: 'accounts.forget-expired', everyMs: HOUR_MS, run: forgetExpired }],
  }
}
