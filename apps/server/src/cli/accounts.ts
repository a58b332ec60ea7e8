import { text } from 'node:stream/consumers'
import { CODE_HOURS } from '@venue-door/protocol'
import { readTextIfPresent } from '../data-folder/files'
import { pathIn } from '../data-folder/layout'
import { type DataOption, locationOf } from './location'
import { runTask } from './run-task'

export function describeSetupLink(url: string, token: string): string {
  return `Set up the venue here. The link works once, for ${CODE_HOURS} hours:\n  ${url}/setup#${token}`
}

export async function addVenue(options: DataOption): Promise<void> {
  const location = locationOf(options)
  const token = await runTask(location, { task: 'setup-token' }, text)
  const url = await readTextIfPresent(pathIn(location.dataDir, 'address'))
  console.log(describeSetupLink(url ?? "<the server's address>", token))
}

export async function resetPassword(email: string, options: DataOption): Promise<void> {
  const code = await runTask(locationOf(options), { task: 'reset-code', argument: email }, text)
  console.log(
    `Enter this code from the sign-in screen to set a new password. It works once, for ${CODE_HOURS} hours:\n  ${code}`,
  )
}
