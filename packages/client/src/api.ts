import {
  ErrorBody,
  type ErrorCode,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  Refusal,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@venue-door/protocol'
import { Unreachable } from './door-client'
import type { HttpRequest, NetworkPort } from './ports'

export interface RequestOptions {
  token?: string
  timeoutMs?: number
}

interface AnyInput {
  params?: Record<string, unknown>
  query?: Record<string, unknown>
  body?: unknown
}

const JSON_TIMEOUT_MS = 15_000
const FILE_TIMEOUT_MS = 120_000

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code)
}

/** One spelling for an address however it is typed, since it names what the phone keeps for that server. */
export function toServerUrl(typed: string): string {
  const address = /^(?:(https?):\/\/)?([^\s/?#@]*[^\s/?#@:])(\/[^\s?#]*)?$/i.exec(typed.trim())
  if (!address) throw new Refusal('invalid', "Enter the server's address, such as door.example.com", 'serverUrl')
  const [, scheme = 'https', host = '', path = ''] = address
  const origin = `${scheme}://${host}`.toLowerCase().replace(/^(https:.*):443$|^(http:.*):80$/, '$1$2')
  return origin + path.replace(/\/+$/, '')
}

function pathOf(route: Route, { params = {}, query = {} }: AnyInput): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])))
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path
}

/** Calls one server. Anything but that server's own reply or refusal, such as a Wi-Fi login page, is `Unreachable`. */
export class Api {
  constructor(
    private readonly network: NetworkPort,
    readonly serverUrl: string,
  ) {}

  call<R extends Route>(route: R, input: RouteInput<R>, options: RequestOptions = {}): Promise<RouteOutput<R>> {
    return this.callAt(route, pathOf(route, input as AnyInput), (input as AnyInput).body, options)
  }

  /** `path` includes its query, as a signed link does. */
  async callAt<R extends Route>(
    route: R,
    path: string,
    body: unknown,
    { token, timeoutMs }: RequestOptions = {},
  ): Promise<RouteOutput<R>> {
    const movesFile = route.body === 'bytes' || route.response === 'bytes'
    const request: HttpRequest = {
      method: route.method,
      url: this.serverUrl + path,
      headers: { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION), ...(token && { authorization: `Bearer ${token}` }) },
      timeoutMs: timeoutMs ?? (movesFile ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS),
    }
    if (route.body) {
      request.headers['content-type'] = route.body === 'bytes' ? 'application/octet-stream' : 'application/json'
      request.body = route.body === 'bytes' ? (body as Uint8Array) : JSON.stringify(body ?? {})
    }

    let refusal: ErrorBody
    try {
      const response = await this.network.request(request)
      if (response.status === 200 && route.response === 'bytes') return requireFile(await response.bytes()) as never
      const json: unknown = JSON.parse(await response.text())
      if (response.status === 200 && route.response !== 'bytes') return route.response.parse(json) as RouteOutput<R>
      refusal = ErrorBody.parse(json)
    } catch {
      throw new Unreachable()
    }
    throw new Refusal(refusal.error, refusal.message, refusal.field)
  }
}

/** The server sends photos, PDFs, spreadsheets and JSON, and none of them begins like a web page. */
function requireFile(bytes: Uint8Array): Uint8Array {
  if (/^\s*(<|$)/.test(String.fromCharCode(...bytes.subarray(0, 64)))) throw new Unreachable()
  return bytes
}
