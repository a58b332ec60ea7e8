/** A real server on a fresh database. Start one for a test file, and give each test a venue of its own. */
import { randomBytes, randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import {
  type BanRecord,
  type CommandInput,
  type CommandType,
  type Guard,
  newBan,
  parseCommand,
} from '@venue-door/protocol'
import { VenueSettings } from '@venue-door/protocol/routes/venue'
import sharp from 'sharp'
import type { z } from 'zod'
import { insertRows } from '../src/db/insert-rows'
import { addGuard, type NewGuard } from '../src/features/accounts/guards'
import { hashPassword } from '../src/features/accounts/passwords'
import { startSession } from '../src/features/accounts/sessions'
import { createVenue } from '../src/features/accounts/setup'
import { type SessionClaims, signToken } from '../src/features/accounts/tokens'
import { banRow } from '../src/features/bans/queries'
import { writeVenue } from '../src/features/venue/write-venue'
import { type ServerOptions, startServer } from '../src/server'
import { callerWith } from './caller'
import { openTestDatabase } from './database'

export const PASSWORD = 'correct horse battery'
/** 22:00 on Monday 20 July 2026 in Sydney. */
export const START = '2026-07-20T12:00:00.000Z'

export const PATRON = { fullName: 'Jordan Vale', dob: '1999-04-12', idNumber: 'X4471902' }
export const BAN = {
  kind: 'ban',
  patronName: 'Rory Flint',
  patronDob: '1990-03-04',
  idNumber: 'A123',
  reasonCategory: 'violence',
  startsAt: '2026-01-01',
  photoCount: 1,
} as const

const VENUE = { name: 'The Lantern', state: 'NSW', timeZone: 'Australia/Sydney', capacity: 300 }
const passwordHash = hashPassword(PASSWORD)

export function jpeg(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#468' } })
    .jpeg()
    .toBuffer()
}

/** Pass `port: 0` for a real socket. The clock stands still at `START` until `setTime`, unless one is passed. */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  let nowMs = Date.parse(START)
  const database = options.database ?? (await openTestDatabase())
  const dataDir = options.dataDir ?? (await mkdtemp(join(tmpdir(), 'venue-door-test-')))
  const server = await startServer({
    signingSecret: randomBytes(32),
    clock: { nowMs: () => nowMs },
    logLevel: 'error',
    schedulesJobs: false,
    ...options,
    database,
    dataDir,
  })
  const { app, context } = server
  const withToken = (token: string | null) => callerWith(app, async () => token)

  /** Its calls carry a fresh access token, so a test can move the clock. */
  async function signIn(guard: Guard & { email: string }, deviceId: string = randomUUID()) {
    const session = await startSession(context, guard.id, deviceId)
    const claims = (await context.signer.verify(['access'], session.accessToken)) as unknown as SessionClaims
    const caller = callerWith(app, () => signToken(context, 'access', guard, claims))
    return { ...guard, ...caller, deviceId, session, uploader: withToken(session.uploadToken) }
  }

  async function newAccount() {
    return { email: `${randomUUID()}@example.test`, passwordHash: await passwordHash }
  }

  function command<T extends CommandType>(type: T, data: CommandInput<T>, at = context.now()) {
    return { localId: randomUUID() as string, type, at, data }
  }

  return {
    ...server,
    database,
    db: context.db,
    nobody: withToken(null),
    withToken,
    signIn,
    command,

    setTime(instant: string): void {
      nowMs = Date.parse(instant)
    },

    /** An allowed entry's command. */
    entry: (data: Partial<CommandInput<'entry.record'>> = {}, at?: string) =>
      command('entry.record', { ...PATRON, method: 'manual', outcome: 'allowed', ...data }, at),

    /** A Sydney venue. Resolves to its first supervisor, signed in. */
    async addVenue(settings: Partial<z.input<typeof VenueSettings>> = {}) {
      const account = { ...(await newAccount()), displayName: 'Sam Okoro' }
      const supervisor = await createVenue(context, VenueSettings.parse({ ...VENUE, ...settings }), account)
      return signIn({ ...supervisor, email: account.email })
    },

    /** Resolves to the guard, signed in. */
    async addGuard({ venueId }: { venueId: string }, details: Partial<NewGuard> = {}) {
      const account = { ...(await newAccount()), displayName: 'Ivo Marsh', role: 'guard' as const, ...details }
      const guard = await writeVenue(context, venueId, (write) => addGuard(write, account))
      return signIn({ ...guard, email: account.email })
    },

    /** An active ban with no photos. */
    addBan({ venueId, id: guardId }: { venueId: string; id: string }, details: Partial<BanRecord> = {}) {
      return writeVenue(context, venueId, async ({ db, now, version }) => {
        const { command: raise } = parseCommand(command('ban.raise', BAN)) as { command: never }
        const origin = { venueId, guardId, deviceId: '', receivedAt: now, night: '', sequence: 0, marks: [] }
        const noPhotos = { patronPhotoPath: null, evidencePaths: [], pendingPhotoPaths: [] }
        const ban: BanRecord = { ...newBan(raise, origin), ...noPhotos, status: 'active', ...details }
        await insertRows(db, { bans: [banRow(ban, version)] })
        return ban
      })
    },

    async updateGuard({ id, venueId }: { id: string; venueId: string }, changes: Partial<Guard>): Promise<void> {
      await writeVenue(context, venueId, ({ db, version }) =>
        db
          .updateTable('guards')
          .set({ ...changes, version })
          .where('id', '=', id)
          .execute(),
      )
    },

    /** A database or a folder that was passed in is left to its owner. */
    async close(): Promise<void> {
      await server.close()
      if (!options.database) await database.close()
      if (!options.dataDir) await rm(dataDir, { recursive: true, force: true })
    },
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
export type TestGuard = Awaited<ReturnType<TestServer['signIn']>>
