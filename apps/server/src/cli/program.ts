import { Command, InvalidArgumentError, Option } from 'commander'
import { version } from '../../../../package.json'
import { DEFAULT_BACKUPS } from '../features/backups/nightly'
import { addVenue, resetPassword } from './accounts'
import { backup, newRecoveryKey, restore } from './backups'
import { serve } from './serve'

const DEFAULT_PORT = 8080

function wholeNumber(max: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) <= max) return Number(text)
    throw new InvalidArgumentError(`Use a whole number from 0 to ${max}.`)
  }
}

function origin(text: string): string {
  if (/^https?:\/\//.test(text) && URL.canParse(text) && new URL(text).pathname === '/') return new URL(text).origin
  throw new InvalidArgumentError('Use an address with no path, such as https://door.example.com.')
}

export function createProgram(): Command {
  const program = new Command('venue-door')
    .description("ID checks, bans, occupancy and registers for a venue's door")
    .version(version)
  const command = (usage: string, description: string): Command =>
    program
      .command(usage)
      .description(description)
      .option('--data <dir>', 'the data folder (default: $VENUE_DOOR_DATA, or ./data)')

  command('serve', 'run the server and the web app')
    .option('--port <number>', 'the port; 0 takes a free one', wholeNumber(65_534), DEFAULT_PORT)
    .option('--host <address>', 'the address to listen on (default: loopback, or every address with HTTPS)')
    .option('--demo', 'a made-up venue, in a data folder of its own')
    .addOption(
      new Option('--lan [name]', "HTTPS for the venue's phones, from a built-in certificate authority").conflicts([
        'cert',
        'key',
      ]),
    )
    .option('--cert <file>', "HTTPS with the venue's own certificate chain, in PEM")
    .option('--key <file>', "that certificate's private key, in PEM")
    .option('--url <url>', 'the address that people open, for the links that are printed', origin)
    .option('--trust-proxy <addresses>', 'proxies whose X-Forwarded headers are believed, with commas between')
    .option('--backups <dir>', "where nightly backups go (default: the data folder's backups)")
    .option('--keep-backups <count>', 'how many are kept; 0 makes none', wholeNumber(365), DEFAULT_BACKUPS.keep)
    .addOption(
      new Option('--log-level <level>', 'what is logged')
        .choices(['debug', 'info', 'warn', 'error', 'silent'])
        .default('info'),
    )
    .action(serve)
  command('backup <file>', 'write a backup, encrypted with BACKUP_PASSPHRASE; works while serving')
    .option('--replace', 'overwrite the file if it exists')
    .action(backup)
  command('restore <file>', 'restore a backup, opened with BACKUP_PASSPHRASE; stop the server first')
    .option('--replace', 'delete the data that is there now')
    .action(restore)
  command('new-recovery-key', 'replace the key that opens nightly backups').action(newRecoveryKey)
  command('reset-password <email>', "print a one-time code that sets an account's password").action(resetPassword)
  command('add-venue', 'print a one-time link that sets up another venue').action(addVenue)
  return program
}
