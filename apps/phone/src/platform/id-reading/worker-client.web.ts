import { type Remote, wrap } from 'comlink'

export interface RunningWorker<Api> {
  /** Settles with the call, or rejects as soon as the worker dies, which would otherwise leave it waiting for ever. */
  call<Result>(work: (api: Remote<Api>) => Promise<Result>): Promise<Result>
  stop(): void
}

/** Starts one of the workers that the build puts under /reader/. */
export function startWorker<Api>(file: string): RunningWorker<Api> {
  const worker = new Worker(`/reader/${file}`, { type: 'module' })
  const api = wrap<Api>(worker)
  const waiting = new Set<(error: Error) => void>()
  let failure: Error | undefined
  const stop = () => {
    failure = new Error(`The ${file} worker stopped`)
    worker.terminate()
    for (const reject of waiting) reject(failure)
  }
  worker.addEventListener('error', stop)
  return {
    stop,
    call: (work) =>
      new Promise((resolve, reject) => {
        if (failure) return reject(failure)
        waiting.add(reject)
        work(api)
          .then(resolve, reject)
          .finally(() => waiting.delete(reject))
      }),
  }
}
