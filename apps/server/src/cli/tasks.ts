import { Readable } from 'node:stream'
import type { Bytes } from '../backup/archive'
import { snapshotArchive } from '../backup/snapshot'
import type { Context } from '../context'
import { issueResetCodeByEmail } from '../features/accounts/codes'
import { createSetupToken } from '../features/accounts/setup'

const asBytes = (text: string): Bytes => Readable.from([Buffer.from(text)])

/** What the command line needs the database for. Each runs in whichever process holds it. */
export const TASKS = {
  snapshot: async (context) => snapshotArchive(context),
  'setup-token': async (context) => asBytes(await createSetupToken(context)),
  'reset-code': async (context, email) => asBytes((await issueResetCodeByEmail(context, email)).code),
} satisfies Record<string, (context: Context, argument: string) => Promise<Bytes>>

export interface TaskCall {
  task: keyof typeof TASKS
  argument?: string
}

export function performTask(context: Context, { task, argument = '' }: TaskCall): Promise<Bytes> {
  return TASKS[task](context, argument)
}
