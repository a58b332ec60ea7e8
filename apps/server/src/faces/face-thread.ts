import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import type { FaceReading, FaceTrack } from './face-matcher'
import type { Frame } from './frame'

export interface FaceJob {
  frame: Frame
  track: FaceTrack | null
}

/** Long enough to load the models on a slow, busy machine. */
const STUCK_AFTER_MS = 60_000

function startWorker(): Worker {
  // No inherited flags, since a test runner's loaders do not work in a worker. The small nursery saves memory.
  const options = { execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 8 } }
  const entry = import.meta.url.endsWith('.ts') ? 'worker/from-source.mjs' : 'face-worker.js'
  return new Worker(new URL(entry, import.meta.url), options)
}

/** The worker thread, started when needed and again after it fails. It takes one job at a time. */
export class FaceThread {
  #worker: Worker | undefined

  async run(job: FaceJob): Promise<FaceReading> {
    this.#worker ??= this.#start()
    const worker = this.#worker
    const gone = new AbortController()
    const onExit = (): void => gone.abort(new Error('The face worker stopped'))
    const timer = setTimeout(() => gone.abort(new Error('The face worker is stuck')), STUCK_AFTER_MS)
    worker.once('exit', onExit)
    try {
      worker.postMessage(job)
      const [reading] = await once(worker, 'message', { signal: gone.signal })
      return reading
    } catch (error) {
      const cause: unknown = gone.signal.reason ?? error
      await this.stop()
      throw cause
    } finally {
      clearTimeout(timer)
      worker.off('exit', onExit)
      // An idle worker must not keep the process alive.
      worker.unref()
    }
  }

  async stop(): Promise<void> {
    const worker = this.#worker
    this.#worker = undefined
    await worker?.terminate()
  }

  #start(): Worker {
    const worker = startWorker()
    const forget = (): void => {
      if (this.#worker === worker) this.#worker = undefined
    }
    return worker.on('error', forget).on('exit', forget)
  }
}
