/** One real server for a test file, with a new venue and phones for each test. */
import type { BanRecord, PatronEntry } from '@venue-door/protocol'
import { afterAll, afterEach } from 'vitest'
import { writeVenue } from '../../apps/server/src/features/venue/write-venue'
import type { ServerOptions } from '../../apps/server/src/server'
import { PASSWORD, START, startTestServer, type TestGuard } from '../../apps/server/test/harness'
import { FakeTime } from './fake-time'
import { deliverTo, type PhoneOptions, SERVER_URL, TestPhone } from './test-phone'

export const signInOn = (phone: TestPhone, { email }: { email: string }): Promise<void> =>
  phone.client.signIn(SERVER_URL, { email, password: PASSWORD })

export async function startWorld(options: Partial<ServerOptions> = {}) {
  let time = new FakeTime(START)
  const server = await startTestServer({ clock: { nowMs: () => time.nowMs() }, logLevel: 'silent', ...options })
  const phones: TestPhone[] = []
  afterEach(() => {
    for (const phone of phones.splice(0)) {
      phone.kill()
      phone.db.close()
    }
  })
  afterAll(() => server.close())

  async function openVenue(at: string = START, settings: Parameters<typeof server.addVenue>[0] = {}) {
    time = new FakeTime(at)
    const supervisor = await server.addVenue(settings)
    const { venueId } = supervisor
    const addGuard = async (displayName: string): Promise<TestGuard> => {
      const guard = await server.addGuard(supervisor, { displayName })
      await server.updateGuard(guard, { onDuty: true })
      return guard
    }
    const ivo = await addGuard('Ivo Marsh')

    /** Signed in, unless the guard is `null`. */
    async function addPhone(guard: TestGuard | null = ivo, device: Partial<PhoneOptions> = {}): Promise<TestPhone> {
      const phone = new TestPhone({ time, deliver: (request) => deliverTo(server.app, request), ...device })
      phones.push(phone)
      await phone.open()
      if (guard) await signInOn(phone, guard)
      return phone
    }

    return {
      time,
      venueId,
      supervisor,
      ivo,
      addGuard,
      addPhone,

      /** The server's entries, in the log's order but oldest first. */
      storedEntries: (): Promise<Omit<PatronEntry, 'localId'>[]> =>
        server.db
          .selectFrom('entries')
          .selectAll()
          .where('venueId', '=', venueId)
          .orderBy('at')
          .orderBy('sequence')
          .execute(),

      async updateBan(id: string, changes: Partial<Pick<BanRecord, 'status'>>): Promise<void> {
        await writeVenue(server.context, venueId, ({ db, version }) =>
          db
            .updateTable('bans')
            .set({ ...changes, version })
            .where('id', '=', id)
            .execute(),
        )
      },

      async revoke({ deviceId }: TestPhone): Promise<void> {
        await server.db
          .updateTable('devices')
          .set({ revokedAt: server.context.now() })
          .where('id', '=', deviceId)
          .execute()
      },
    }
  }

  return { server, openVenue }
}
