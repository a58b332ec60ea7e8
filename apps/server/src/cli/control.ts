/**
 * Only one process can hold the embedded database, so commands ask the running server. It listens for them on a
 * loopback port of its own, and obeys only a token that is kept where the data folder's owner alone can read it.
 */
import { createHash, randomBytes, timingSafeEqual } from 'node:crypto'
import { once } from 'node:events'
import { rm } from 'node:fs/promises'
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json, text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { Refusal } from '@venue-door/protocol'
import type { Bytes } from '../backup/archive'
import type { Context } from '../context'
import { FolderInUse } from '../data-folder'
import { writeFileAtomically } from '../data-folder/atomic-write'
import { readTextIfPresent } from '../data-folder/files'
import { pathIn } from '../data-folder/layout'
import { performTask, type TaskCall } from './tasks'

const HOST = '127.0.0.1'

function isSame(given: string, token: string): boolean {
  const digest = (value: string): Buffer => createHash('sha256').update(value).digest()
  return timingSafeEqual(digest(given), digest(token))
}

/** A killed server leaves its file behind, and its port may be someone else's by now. */
export function forgetControl(dataDir: string): Promise<void> {
  return rm(pathIn(dataDir, 'control'), { force: true })
}

/** Resolves to a function that stops it. */
export async function startControl(context: Context): Promise<() => Promise<void>> {
  const token = randomBytes(32).toString('hex')

  async function answer(call: IncomingMessage, reply: ServerResponse): Promise<void> {
    if (!isSame(call.headers.authorization ?? '', token)) {
      reply.writeHead(403).end('The server did not accept this command.')
      return
    }
    try {
      await pipeline(await performTask(context, (await json(call)) as TaskCall), reply)
    } catch (error) {
      if (!(error instanceof Refusal)) context.log.error({ err: error }, 'a command failed')
      if (!reply.destroyed)
        reply.writeHead(500).end(error instanceof Refusal ? error.message : "That failed. See the server's log.")
    }
  }

  const server = createServer(answer).listen(0, HOST)
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await writeFileAtomically(pathIn(context.dataDir, 'control'), JSON.stringify({ port, token }))
  return async () => {
    await forgetControl(context.dataDir)
    server.close().closeAllConnections()
  }
}

async function* wholeReply(reply: IncomingMessage): Bytes {
  try {
    yield* reply
  } catch {
    throw new Error('The server stopped answering before it had finished. See its log.')
  }
}

export async function askRunningServer(dataDir: string, call: TaskCall): Promise<Bytes> {
  const control = await readTextIfPresent(pathIn(dataDir, 'control'))
  if (!control) throw new FolderInUse(dataDir)
  const { port, token } = JSON.parse(control)
  const sent = request({ host: HOST, port, method: 'POST', agent: false, headers: { authorization: token } })
  const [reply] = (await once(sent.end(JSON.stringify(call)), 'response').catch(() => {
    throw new Error("The running server did not answer. See its log, and run this on the server's own computer.")
  })) as [IncomingMessage]
  if (reply.statusCode !== 200) throw new Error(await text(reply))
  return wholeReply(reply)
}
