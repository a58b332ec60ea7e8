import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { access, constants, mkdir } from 'node:fs/promises'
import { type AddressInfo, isIPv6 } from 'node:net'
import { resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import QRCode from 'qrcode'
import { makeRecoveryKey } from '../backup/encryption'
import { writeFileAtomically } from '../data-folder/atomic-write'
import { pathIn } from '../data-folder/layout'
import { DEMO_GUARD, DEMO_MATCH_SCORE, DEMO_SUPERVISOR, prepareDemo } from '../demo'
import { SAMPLES_PATH, samplesPage } from '../demo/samples-page'
import { fixedScoreMatcher } from '../faces/fixed-score-matcher'
import { createSetupToken, needsSetup } from '../features/accounts/setup'
import { type Authority, issueServerCertificate, type KeyPair } from '../lan/authority'
import { isLostAddress, pinnedAuthority } from '../lan/pinned-name'
import { startTrustServer, type TrustServer } from '../lan/trust-server'
import type { LogLevel } from '../log'
import { startServer } from '../server'
import { openStorage } from '../storage'
import { describeSetupLink } from './accounts'
import { forgetControl, startControl } from './control'
import { keepCertificateFresh, readOwnCertificate } from './https'
import { type DataOption, locationOf, setting } from './location'
import { shutDown, stopSignal } from './shutdown'

export interface ServeOptions extends DataOption {
  port: number
  host?: string
  demo?: boolean
  lan?: string | true
  cert?: string
  key?: string
  url?: string
  trustProxy?: string
  backups?: string
  keepBackups: number
  logLevel: LogLevel
}

const LOOPBACK = '127.0.0.1'
const EVERYWHERE = '0.0.0.0'

/** `dist/web`, seen from the built `dist/server/cli.js` or from this file in a checkout. */
function findWebApp(): string | undefined {
  const usual = ['../web', '../../../../dist/web'].map((path) => fileURLToPath(new URL(path, import.meta.url)))
  const named = setting('WEB_DIR')
  return (named ? [resolve(named)] : usual).find((folder) => existsSync(`${folder}/index.html`))
}

function certificateSource({ cert, key }: ServeOptions, authority: Authority | null): (() => Promise<KeyPair>) | null {
  if (authority) return () => issueServerCertificate(authority, Date.now())
  if (cert && key) return () => readOwnCertificate(cert, key)
  if (cert || key) throw new Error('--cert and --key go together.')
  return null
}

function hostInUrl(host: string): string {
  if (host === EVERYWHERE || host === '::') return LOOPBACK
  return isIPv6(host) ? `[${host}]` : host
}

async function describeTrust({ name, pageUrl, fingerprint }: TrustServer): Promise<string[]> {
  const qr = process.stdout.isTTY ? `\n${await QRCode.toString(pageUrl, { type: 'terminal', small: true })}` : ''
  const lost = `Phones look for this server at ${name}, which is not one of its addresses now. Reserve it in the router.`
  return [
    `On each phone or computer, open this first:\n  ${pageUrl}${qr}\nThe certificate's fingerprint must be:\n  ${fingerprint}`,
    ...(isLostAddress(name) ? [lost] : []),
  ]
}

/** A warning and no refusal, since a missing backup disk must not shut the door. */
async function checkBackupFolder(folder: string): Promise<string[]> {
  try {
    await mkdir(folder, { recursive: true })
    await access(folder, constants.W_OK)
    return []
  } catch (error) {
    return [
      `No nightly backup can be made until this user can write to ${resolve(folder)}: ${(error as Error).message}`,
    ]
  }
}

async function startDemo({ app, context }: Awaited<ReturnType<typeof startServer>>): Promise<string> {
  const chosen = setting('DEMO_PASSWORD')
  const password = chosen ?? randomBytes(6).toString('hex')
  await prepareDemo(app, context, password)
  return `This is a made-up venue. Sign in as ${DEMO_SUPERVISOR} or ${DEMO_GUARD}\n  Password: ${chosen ? 'the value of DEMO_PASSWORD' : password}`
}

/** Adds to `stops` as it goes, so that a start that fails half-way is undone too. Resolves to what to tell the owner. */
async function start(options: ServeOptions, stops: (() => unknown)[]): Promise<string[]> {
  const { demo = false, lan, port, logLevel, trustProxy } = options
  const location = locationOf(options)
  const { dataDir } = location
  const storage = await openStorage(location, { isDemo: demo })
  stops.push(storage.close)
  await forgetControl(dataDir)

  const authority = lan ? await pinnedAuthority(dataDir, lan === true ? undefined : lan) : null
  const certificate = certificateSource(options, authority)
  const host = options.host ?? (certificate ? EVERYWHERE : LOOPBACK)
  const webDir = findWebApp()
  const server = await startServer({
    ...storage,
    ...(certificate && { https: await certificate() }),
    trustProxy,
    webDir,
    logLevel,
    ...(demo && { features: [samplesPage], faceMatcher: fixedScoreMatcher(DEMO_MATCH_SCORE) }),
    recoveryKey: () => makeRecoveryKey(dataDir),
    backups: { folder: options.backups && resolve(options.backups), keep: options.keepBackups },
  })
  stops.push(server.close)
  const { app, context } = server
  if (certificate) stops.push(keepCertificateFresh(server, certificate))
  if (!location.databaseUrl) stops.push(await startControl(context))
  // Before listening, so that /health answers only once the demo can be signed in to.
  const demoNotes = demo ? [await startDemo(server)] : []

  await app.listen({ host, port })
  const { port: boundPort } = app.server.address() as AddressInfo
  const url = options.url ?? `${certificate ? 'https' : 'http'}://${authority?.name ?? hostInUrl(host)}:${boundPort}`
  await writeFileAtomically(pathIn(dataDir, 'address'), url)

  const notes = [`Venue Door is running at ${url}\nIts data is in ${dataDir}`, ...demoNotes]
  if (demo) notes.push(`Sample IDs to hold up to the camera: ${url}${SAMPLES_PATH}`)
  if (authority) {
    const trust = await startTrustServer(authority, { host, port: port && port + 1, appUrl: url })
    stops.push(trust.close)
    notes.push(...(await describeTrust(trust)))
  }
  if (url.startsWith('http:')) notes.push('Phones need HTTPS for their cameras. To connect them, start with --lan.')
  if (options.backups && options.keepBackups > 0) notes.push(...(await checkBackupFolder(options.backups)))
  if (!webDir) notes.push('The web app is not built, so only the API is served.')
  if (await needsSetup(context)) notes.push(describeSetupLink(url, await createSetupToken(context)))
  return notes
}

export async function serve(options: ServeOptions): Promise<void> {
  const stopped = stopSignal()
  const stops: (() => unknown)[] = []
  try {
    console.log(`\n${(await start(options, stops)).join('\n\n')}\n`)
    await stopped
  } finally {
    await shutDown(stops)
  }
}
