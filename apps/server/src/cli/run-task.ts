import type { Bytes } from '../backup/archive'
import { FolderInUse } from '../data-folder'
import { type Location, requireFormat } from '../data-folder/format'
import { startServer } from '../server'
import { openStorage } from '../storage'
import { askRunningServer, forgetControl } from './control'
import { performTask, type TaskCall } from './tasks'

/** Works whether or not the server is running. The task's output is good until `use` has finished. */
export async function runTask<Result>(
  location: Location,
  call: TaskCall,
  use: (output: Bytes) => Promise<Result>,
): Promise<Result> {
  await requireFormat(location.dataDir)
  const storage = await openStorage(location).catch((error: unknown) => {
    if (error instanceof FolderInUse) return null
    throw error
  })
  if (!storage) return use(await askRunningServer(location.dataDir, call))
  try {
    await forgetControl(location.dataDir)
    const server = await startServer({ ...storage, schedulesJobs: false, logLevel: 'silent' })
    return await performTask(server.context, call).then(use).finally(server.close)
  } finally {
    await storage.close()
  }
}
