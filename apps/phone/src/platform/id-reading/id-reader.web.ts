import { proxy, transfer } from 'comlink'
import type { IdReader, ReaderStatus } from './types'
import { type PhotoWorkerApi, READER_FILES } from './worker-api'
import { type RunningWorker, startWorker } from './worker-client.web'

const listeners = new Set<() => void>()
let status: ReaderStatus = { state: 'idle' }
let loaded: Promise<RunningWorker<PhotoWorkerApi>> | undefined

function setStatus(next: ReaderStatus): void {
  status = next
  for (const listener of listeners) listener()
}

/** A worker that failed is never trusted again: the next photo gets a new one. */
function discard(worker: RunningWorker<PhotoWorkerApi>): void {
  worker.stop()
  loaded = undefined
  setStatus({ state: 'failed' })
}

async function load(): Promise<RunningWorker<PhotoWorkerApi>> {
  const worker = startWorker<PhotoWorkerApi>(READER_FILES.photoWorker)
  setStatus({ state: 'loading', progress: 0 })
  const onProgress = (progress: number) => {
    if (status.state === 'loading') setStatus({ state: 'loading', progress })
  }
  try {
    await worker.call((api) => api.load(proxy(onProgress)))
  } catch (error) {
    discard(worker)
    throw error
  }
  setStatus({ state: 'ready' })
  return worker
}

export const idReader: IdReader = {
  warmUp() {
    loaded ??= load()
    // The status reports a failure.
    loaded.catch(() => {})
  },
  getStatus: () => status,
  subscribe(onChange) {
    listeners.add(onChange)
    return () => listeners.delete(onChange)
  },
  async readPhoto(source, options) {
    // The worker takes a copy over, since the screen still shows the original.
    const photo = await createImageBitmap(await (source as Promise<ImageBitmap>))
    loaded ??= load()
    const worker = await loaded
    try {
      return await worker.call((api) => api.read(transfer(photo, [photo]), options))
    } catch (error) {
      discard(worker)
      throw error
    }
  },
}
