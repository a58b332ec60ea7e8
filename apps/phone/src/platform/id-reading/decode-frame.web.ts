import { transfer } from 'comlink'
import { type CodeWorkerApi, READER_FILES } from './worker-api'
import { type RunningWorker, startWorker } from './worker-client.web'

let worker: RunningWorker<CodeWorkerApi> | undefined

/**
 * The text of the QR or PDF417 code in a camera frame, decoded off the main thread. It takes the frame over and
 * closes it. Await each call before making the next. After a rejection, the next call starts the decoder afresh.
 */
export async function decodeFrame(frame: ImageBitmap): Promise<string | null> {
  worker ??= startWorker(READER_FILES.codeWorker)
  try {
    return await worker.call((api) => api.decode(transfer(frame, [frame])))
  } catch (error) {
    worker?.stop()
    worker = undefined
    throw error
  }
}
