import type { WebSocket } from '@fastify/websocket'
import { LIVE_PATH } from '@venue-door/protocol/routes/sync'
import type { FastifyInstance } from 'fastify'
import type { Context } from '../../context'
import { identifyCaller, lookUpCaller } from '../accounts/caller'

const GREETING_WITHIN_MS = 10_000
const CHECK_EVERY_MS = 30_000
const POLICY_VIOLATION = 1008

async function keepNudging(context: Context, socket: WebSocket, accessToken: string): Promise<void> {
  const { venueId, session } = await identifyCaller(context, accessToken, ['access'])
  if (socket.readyState !== socket.OPEN) return
  const nudge = (): void => socket.send('pull')
  const unsubscribe = context.nudges.subscribe(venueId, nudge)

  let hasAnswered = true
  socket.on('pong', () => {
    hasAnswered = true
  })
  const check = setInterval(() => {
    if (!hasAnswered) return socket.terminate()
    hasAnswered = false
    socket.ping()
    lookUpCaller(context, session, 'access').catch(() => socket.close(POLICY_VIOLATION))
  }, CHECK_EVERY_MS)

  socket.once('close', () => {
    unsubscribe()
    clearInterval(check)
  })
  // Whatever changed while the phone was connecting.
  nudge()
}

/** Anyone may connect, and hears nothing until their first message is an active guard's access token. */
export function serveLive(app: FastifyInstance, context: Context): void {
  app.get(LIVE_PATH, { websocket: true, config: { access: 'public' } }, (socket) => {
    const silence = setTimeout(() => socket.terminate(), GREETING_WITHIN_MS)
    socket.once('close', () => clearTimeout(silence))
    socket.once('message', (greeting: Buffer) => {
      clearTimeout(silence)
      keepNudging(context, socket, greeting.toString()).catch(() => socket.close(POLICY_VIOLATION))
    })
  })
}
