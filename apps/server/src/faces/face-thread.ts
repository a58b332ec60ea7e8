import { once } from 'node:events'
import { createRequire } from 'node:module'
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
  if (!import.meta.url.endsWith('.ts')) return new Worker(new URL('face-worker.js', import.meta.url), options)
  const loader = JSON.stringify(createRequire(import.meta.url).resolve('tsx/esm/api'))
  const entry = JSON.stringify(new URL('worker/face-worker.ts', import.meta.url).href)
  return new Worker(`require(${loader}).register(); import(${entry})`, { ...options, eval: true })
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
