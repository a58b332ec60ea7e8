import type { HttpRequest, HttpResponse, NetworkPort } from '@venue-door/client'
import { responseOf } from '../support/node-ports'
import { settle } from '../support/test-phone'
import type { Random } from './random'

interface Call {
  request: HttpRequest
  answer(response: HttpResponse): void
  fail(error: Error): void
}

const FATES = {
  delivered: 70,
  requestDropped: 3,
  requestSwallowed: 2,
  replyDropped: 8,
  replyDelayed: 8,
  repeatedLater: 5,
  loginPage: 2,
  serverError: 2,
}

/**
 * Holds every request until the simulation picks it, and lets the server handle one at a time. So nothing depends on
 * how fast the machine is.
 */
export class Network {
  private readonly calls: Call[] = []
  private readonly lateReplies: (() => void)[] = []
  private readonly sockets = new Set<Parameters<NetworkPort['listen']>[2]>()

  constructor(
    private readonly random: Random,
    private readonly serve: (request: HttpRequest) => Promise<HttpResponse>,
    private readonly log: (line: string) => void,
  ) {}

  send = (request: HttpRequest): Promise<HttpResponse> =>
    new Promise((answer, fail) => this.calls.push({ request, answer, fail }))

  listen: NetworkPort['listen'] = (_url, _greeting, events) => {
    this.sockets.add(events)
    return () => this.sockets.delete(events)
  }

  nudgeOne(): void {
    this.random.pick([...this.sockets])?.onMessage()
  }

  dropSockets(): void {
    for (const socket of [...this.sockets]) if (this.sockets.delete(socket)) socket.onClose()
  }

  /** Moves one request or one late reply, in any order, and perhaps badly. */
  async step(): Promise<void> {
    const { random, calls, lateReplies } = this
    if (lateReplies.length > 0 && random.chance(15))
      return lateReplies.splice(random.below(lateReplies.length), 1)[0]?.()
    const [call] = calls.length > 0 ? calls.splice(random.below(calls.length), 1) : []
    if (!call) return
    const fate = random.weighted(FATES)
    this.log(`${new URL(call.request.url).pathname} ${fate}`)
    if (fate === 'requestSwallowed') return
    if (fate === 'requestDropped') return call.fail(new Error('Connection refused'))
    if (fate === 'loginPage') return call.answer(responseOf(200, '<html>Free Wi-Fi</html>'))
    if (fate === 'serverError') return call.answer(responseOf(500, '{"error":"server_error","message":"Oops"}'))

    const response = await this.serve(call.request)
    if (fate === 'repeatedLater') calls.push({ request: call.request, answer: () => undefined, fail: () => undefined })
    if (fate === 'replyDropped') call.fail(new Error('Connection reset'))
    else if (fate === 'replyDelayed') lateReplies.push(() => call.answer(response))
    else call.answer(response)
  }

  /** Delivers everything faithfully, until the phones have no more to say. */
  async drain(maxRequests = 1_000): Promise<void> {
    for (const arrive of this.lateReplies.splice(0)) arrive()
    for (let count = 0; count < maxRequests; count++) {
      await settle()
      const call = this.calls.shift()
      if (!call) return
      call.answer(await this.serve(call.request))
    }
    throw new Error('The phones never stop sending')
  }
}
