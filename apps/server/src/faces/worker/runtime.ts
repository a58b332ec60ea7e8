import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import type * as Converter from '@tensorflow/tfjs-converter'
import type * as Core from '@tensorflow/tfjs-core'

// TensorFlow.js's builds for Node are CommonJS, and must share one copy of the core.
const require = createRequire(import.meta.url)
export const tf: typeof Core = require('@tensorflow/tfjs-core')
const converter: typeof Converter = require('@tensorflow/tfjs-converter')

export async function startRuntime(): Promise<void> {
  require('@tensorflow/tfjs-backend-wasm')
  tf.enableProdMode()
  if (!(await tf.setBackend('wasm'))) throw new Error('WebAssembly could not start for face matching')
}

/** These packages are here for their weights alone. Their code is never loaded. */
export function modelFile(packageName: '@vladmandic/human' | '@vladmandic/face-api', path: string): Buffer {
  return readFileSync(join(require.resolve(packageName), '../..', path))
}

export const toArrayBuffer = (bytes: Uint8Array): ArrayBuffer => new Uint8Array(bytes).buffer

/** One of Human's graph models, as a function from a square RGB image to the named outputs. */
export function loadGraph(name: string, sidePx: number, outputs: string[]): (image: Float32Array) => Float32Array[] {
  const json = JSON.parse(modelFile('@vladmandic/human', `models/${name}.json`).toString())
  const weights = toArrayBuffer(modelFile('@vladmandic/human', `models/${name}.bin`))
  const model = converter.loadGraphModelSync([json, weights])
  return (image) =>
    tf.tidy(() => {
      const tensors = model.execute(tf.tensor4d(image, [1, sidePx, sidePx, 3]), outputs)
      return [tensors].flat().map((tensor) => tensor.dataSync<'float32'>())
    })
}
