/** Backups are ordinary age files (age-encryption.org), so the `age` program opens them too. */
import { ReadableStream } from 'node:stream/web'
import { Decrypter, Encrypter, generateX25519Identity, identityToRecipient } from 'age-encryption'
import { writeFileAtomically } from '../data-folder/atomic-write'
import { pathIn } from '../data-folder/layout'
import type { Bytes } from './archive'

export type Seal = { passphrase: string } | { recipient: string }

const RECOVERY_KEY_PREFIX = 'AGE-SECRET-KEY-1'

function toStream(bytes: Bytes): globalThis.ReadableStream<Uint8Array> {
  return ReadableStream.from(bytes) as globalThis.ReadableStream<Uint8Array>
}

/** The same words typed on two computers can differ in how their accents are composed. */
function normalise(passphrase: string): string {
  return passphrase.normalize('NFC')
}

export async function* encrypt(plain: Bytes, seal: Seal): Bytes {
  const encrypter = new Encrypter()
  if ('passphrase' in seal) encrypter.setPassphrase(normalise(seal.passphrase))
  else encrypter.addRecipient(seal.recipient)
  yield* await encrypter.encrypt(toStream(plain))
}

function decrypterFor(secret: string): Decrypter {
  const decrypter = new Decrypter()
  decrypter.addPassphrase(normalise(secret))
  // A key copied from paper comes with spaces, and in either case.
  const key = secret.replace(/\s/g, '').toUpperCase()
  if (!key.startsWith(RECOVERY_KEY_PREFIX)) return decrypter
  try {
    decrypter.addIdentity(key)
    return decrypter
  } catch {
    throw new Error('The recovery key is mistyped. Check it letter by letter.')
  }
}

/** `secret` is a passphrase or a recovery key. */
export async function decrypt(sealed: Bytes, secret: string): Promise<Bytes> {
  return decrypterFor(secret)
    .decrypt(toStream(sealed))
    .catch((cause: Error) => {
      const isWrongSecret = cause.message.includes('no identity matched')
      const message = isWrongSecret
        ? 'BACKUP_PASSPHRASE does not open this backup. A nightly backup needs the recovery key.'
        : 'That file is not a Venue Door backup, or its start is damaged.'
      throw new Error(message, { cause })
    })
}

/** The server keeps only the public half, so nothing on it can open the nightly backups. */
export async function makeRecoveryKey(dataDir: string): Promise<string> {
  const key = await generateX25519Identity()
  await writeFileAtomically(pathIn(dataDir, 'backupRecipient'), await identityToRecipient(key))
  return key
}
