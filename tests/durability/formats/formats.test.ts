/** Each fixture holds a data folder, its backup and a phone's database. Every later change must still open them whole. */
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { brotliDecompressSync } from 'node:zlib'
import { expect, onTestFinished, test } from 'vitest'
import { runCli } from '../../../apps/server/test/cli'
import { BAN } from '../../../apps/server/test/harness'
import { OFFLINE } from '../../support/test-phone'
import { BACKUP_ENV, openVenue, readEverything } from './venue'

const FIXTURES = join(import.meta.dirname, 'fixtures')

test.each(readdirSync(FIXTURES))('%s opens whole', async (name) => {
  const folder = mkdtempSync(join(tmpdir(), 'venue-door-formats-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  execFileSync('tar', ['-x', '--no-same-owner', '-C', folder], {
    input: brotliDecompressSync(readFileSync(join(FIXTURES, name))),
  })
  const { records, unsentId, secrets } = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'))
  expect(Object.keys(records.photos)).toHaveLength(9)

  const restore = await runCli(['restore', join(folder, 'backup.age'), '--data', join(folder, 'restored')], BACKUP_ENV)
  expect(restore).toMatchObject({ code: 0 })
  const restored = await openVenue(join(folder, 'restored'))
  expect(await readEverything(restored.server).finally(restored.close)).toMatchObject(records)

  const { server, phoneOn, close } = await openVenue(join(folder, 'data'))
  try {
    expect(await readEverything(server)).toMatchObject(records)
    const phone = phoneOn(join(folder, 'phone.db'))
    for (const [key, value] of secrets) phone.secrets.set(key, value)
    phone.wire = OFFLINE
    await phone.open()
    expect(phone.state.sync).toMatchObject({ unsentCount: 1, pendingPhotoCount: 2 })
    expect(
      phone.client.assess({ fullName: 'A B', dob: '1990-01-01', idNumber: BAN.idNumber, idExpiry: null }).gate,
    ).toBe('blocked')
    await phone.reconnect()
    await phone.client.close()
    const { entries, photos } = await readEverything(server)
    expect(entries.find(({ id }) => id === unsentId)).toMatchObject({ fullName: 'Mara Quill', pendingPhotoPaths: [] })
    expect(Object.keys(photos)).toHaveLength(11)
  } finally {
    await close()
  }
})
