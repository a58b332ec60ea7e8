import { COMMAND_TYPES } from '@venue-door/protocol'
import { pullRoute, pushRoute } from '@venue-door/protocol/routes/sync'
import { DAY_MS } from '@venue-door/rules'
import type { Feature } from '../../feature'
import { type Call, route } from '../../http/route'
import { confirmDate } from '../../jobs/trusted-date'
import { notePull } from '../devices/devices'
import type { Handlers } from './apply-commands'
import type { CommandHandler } from './command-handler'
import { forgetOldHistory } from './history'
import { serveLive } from './live'
import { pull } from './pull'
import { push } from './push'

function byType(handlers: readonly CommandHandler[]): Handlers {
  const pairs = COMMAND_TYPES.map((type) => {
    const handler = handlers.find(({ types }) => types.includes(type))
    if (!handler) throw new Error(`No feature handles the command ${type}`)
    return [type, handler]
  })
  return Object.fromEntries(pairs)
}

/** The ban list matters more than this bookkeeping, which fails when the disk is full. */
async function notePhone({ context, caller, body: { device } }: Call<typeof pullRoute>): Promise<void> {
  try {
    const wasDue = await notePull(context, caller, device)
    if (wasDue && device?.ownTime) await confirmDate(context, device.ownTime)
  } catch (error) {
    context.log.warn({ err: error }, "a phone's pull could not be noted")
  }
}

export function sync(commandHandlers: readonly CommandHandler[]): Feature {
  const handlers = byType(commandHandlers)
  return {
    routes: [
      route(pushRoute, (call) => push(call, handlers)),
      route(pullRoute, async (call) => {
        await notePhone(call)
        return pull(call.context, call.caller.venueId, call.body)
      }),
    ],
    jobs: [{ name: 'sync.forget-old-history', everyMs: DAY_MS, run: forgetOldHistory }],
    plugin: serveLive,
  }
}
