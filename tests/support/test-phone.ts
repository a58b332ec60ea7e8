import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import {
  type ClientState,
  type DoorClient,
  type HttpRequest,
  type HttpResponse,
  type NetworkPort,
  openDoorClient,
  type SqlPort,
  type VenueView,
} from '@venue-door/client'
import type { CommandInput, CommandType } from '@venue-door/protocol'
import type { FastifyInstance, InjectOptions } from 'fastify'
import { PATRON } from '../../apps/server/test/harness'
import type { FakeTime } from './fake-time'
import { nodePorts, openSqlite, responseOf, type Sqlite, secretsPort, sqlPort } from './node-ports'

export const SERVER_URL = 'https://door.test'

/** Through the server's whole HTTP stack, with no socket. */
export async function deliverTo(
  app: FastifyInstance,
  { method, url, headers, body }: HttpRequest,
): Promise<HttpResponse> {
  const payload = body instanceof Uint8Array ? Buffer.from(body) : body
  const reply = await app.inject({ method, url: url.replace(/^\w+:\/\/[^/]+/, ''), headers, payload } as InjectOptions)
  return responseOf(reply.statusCode, reply.rawPayload)
}

/** What stands between a phone and its server. */
export type Wire = (
  request: HttpRequest,
  deliver: (request?: HttpRequest) => Promise<HttpResponse>,
) => Promise<HttpResponse>

export const ONLINE: Wire = (_request, deliver) => deliver()
export const OFFLINE: Wire = () => Promise.reject(new Error('No network'))

/** `wire` for the requests whose address includes `part`, and a good network for the rest. */
export const only =
  (part: string, wire: Wire): Wire =>
  (request, deliver) =>
    request.url.includes(part) ? wire(request, deliver) : deliver()

export const answering =
  (status: number, body: object | string): Wire =>
  async () =>
    responseOf(status, typeof body === 'string' ? body : JSON.stringify(body))

export const LOSING_REPLIES: Wire = (request, deliver) => deliver().then(() => OFFLINE(request, deliver))
export const LOGIN_PAGE = answering(200, '<!doctype html><title>Free Wi-Fi</title>')
export const SILENT: Wire = () => new Promise(() => undefined)

export interface PhoneOptions {
  time: FakeTime
  deliver(request: HttpRequest): Promise<HttpResponse>
  /** With none, the WebSocket never connects. */
  listen?: NetworkPort['listen']
  newId?(): string
  /** With none, the database is in memory. */
  file?: string
}

/** A real client, on a device whose storage outlives the app, and whose network, clock and disk can be made to fail. */
export class TestPhone {
  client!: DoorClient
  wire: Wire = ONLINE
  clockErrorMs = 0
  /** Called before each SQL statement. It may wait, throw, or kill the app. */
  beforeSql: (sql: string, params: unknown[]) => void | Promise<void> = () => undefined
  readonly db: Sqlite
  readonly secrets = new Map<string, string>()
  readonly deviceId: string
  private run = { isAlive: false }

  constructor(private readonly options: PhoneOptions) {
    this.db = openSqlite(options.file)
    this.deviceId = (options.newId ?? randomUUID)()
  }

  get state(): ClientState {
    return this.client.getState()
  }

  get view(): VenueView {
    if (!this.state.view) throw new Error('Nobody is signed in')
    return this.state.view
  }

  get isRunning(): boolean {
    return this.run.isAlive
  }

  async open(): Promise<this> {
    const { time, deliver, listen, newId = randomUUID } = this.options
    const run = { isAlive: true }
    this.run = run
    // A killed app does nothing more, and hears nothing more.
    const whileAlive = async <Result>(work: () => Promise<Result>): Promise<Result> =>
      run.isAlive ? work() : new Promise(() => undefined)
    const sql = sqlPort(this.db)
    const statement =
      (name: keyof SqlPort) =>
      (text: string, params: never[] = []): Promise<never> =>
        whileAlive(async () => {
          await this.beforeSql(text, params)
          return whileAlive(() => sql[name](text, params) as Promise<never>)
        })
    const secrets = secretsPort(this.secrets)
    const clock = time.clockPort(() => this.clockErrorMs)

    const request = (sent: HttpRequest): Promise<HttpResponse> =>
      new Promise((resolve, reject) => {
        const cancel = clock.after(sent.timeoutMs, () => reject(new Error('Timed out')))
        void this.wire(sent, (changed = sent) => deliver(changed))
          .then(resolve, reject)
          .finally(cancel)
      })

    this.client = await openDoorClient(
      nodePorts({
        newId,
        deviceId: this.deviceId,
        sql: { exec: statement('exec'), run: statement('run'), all: statement('all') } as SqlPort,
        secrets: {
          get: secrets.get,
          set: (key, value) => whileAlive(() => secrets.set(key, value)),
          remove: (key) => whileAlive(() => secrets.remove(key)),
        },
        clock: { ...clock, after: (delayMs, callback) => clock.after(delayMs, () => run.isAlive && callback()) },
        network: { request: (sent) => whileAlive(() => request(sent)), listen: listen ?? (() => () => undefined) },
      }),
    )
    return this
  }

  /** With no warning: an open transaction is lost, as SQLite's journal would lose it. */
  kill(): void {
    this.run.isAlive = false
    if (this.db.inTransaction) this.db.exec('rollback')
  }

  restart(): Promise<this> {
    this.kill()
    return this.open()
  }

  /** Resolves to the command's `localId`. */
  async submit<T extends CommandType>(type: T, data: CommandInput<T>, photos?: (Uint8Array | null)[]): Promise<string> {
    const localId = this.client.newId()
    await this.client.submit({ localId, type, data, photos })
    return localId
  }

  allow(patron: Partial<CommandInput<'entry.record'>> = {}, photos?: (Uint8Array | null)[]): Promise<string> {
    return this.submit('entry.record', { ...PATRON, method: 'manual', outcome: 'allowed', ...patron }, photos)
  }

  reconnect(): Promise<void> {
    this.wire = ONLINE
    return this.client.syncNow()
  }

  /** Whether the text is anywhere in the database's tables. */
  holds(text: string): boolean {
    const tables = this.db.all("select name from sqlite_schema where type = 'table'")
    return tables.some(({ name }) => JSON.stringify(this.db.all(`select * from ${name}`)).includes(text))
  }

  rowCount(table: string): number {
    return Number(this.db.get(`select count(*) as count from ${table}`)?.count)
  }
}

/** Lets all that needs neither the server nor a timer happen. */
export const settle = (): Promise<void> => setImmediate()
