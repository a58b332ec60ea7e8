import type { Models, RunModel } from '@venue-door/ocr'
import { transfer } from 'comlink'
import { READER_FILES } from '../worker-api'
import { type RunningWorker, startWorker } from '../worker-client.web'
import type { ModelWorkerApi } from './model.worker'

/** Each holds its own copy of the models, which a phone's memory limits. */
const MOST_WORKERS = 3

type ModelWorker = RunningWorker<ModelWorkerApi>

/** The models on a worker for each core. Lines are independent, so whole lines share cores better than threads within one. */
export async function startModelPool(...files: Parameters<ModelWorkerApi['load']>): Promise<Models> {
  const count = Math.min(MOST_WORKERS, navigator.hardwareConcurrency || 2)
  const idle = Array.from({ length: count }, (): ModelWorker => startWorker(READER_FILES.modelWorker))
  await Promise.all(idle.map((worker) => worker.call((api) => api.load(...files))))
  const waiting: ((worker: ModelWorker) => void)[] = []
  const runner =
    (model: keyof Models): RunModel =>
    async (input) => {
      const worker = idle.pop() ?? (await new Promise<ModelWorker>((resolve) => waiting.push(resolve)))
      try {
        return await worker.call((api) => api.run(model, transfer(input, [input.data.buffer])))
      } finally {
        const next = waiting.shift()
        if (next) next(worker)
        else idle.push(worker)
      }
    }
  return { detect: runner('detect'), recognise: runner('recognise'), skim: runner('skim') }
}
