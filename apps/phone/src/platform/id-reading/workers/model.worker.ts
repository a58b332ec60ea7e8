import type { Models, Tensor } from '@venue-door/ocr'
import { expose, transfer } from 'comlink'
import * as runtime from 'onnxruntime-web/wasm'
import { openModel } from './open-model'

export interface ModelWorkerApi {
  load(wasm: ArrayBuffer, detector: ArrayBuffer, recogniser: ArrayBuffer, skimmer: ArrayBuffer): Promise<void>
  run(model: keyof Models, input: Tensor): Promise<Tensor>
}

const WARM_UP_RUNS = 2
const blank = (height: number, width: number): Tensor => ({
  data: new Float32Array(3 * height * width),
  dims: [1, 3, height, width],
})

let models: Models

expose({
  async load(wasm, detector, recogniser, skimmer) {
    runtime.env.wasm.wasmBinary = wasm
    runtime.env.wasm.numThreads = 1
    models = {
      detect: await openModel(runtime, new Uint8Array(detector)),
      recognise: await openModel(runtime, new Uint8Array(recogniser)),
      skim: await openModel(runtime, new Uint8Array(skimmer)),
    }
    // Browsers optimise WebAssembly only once it has run, and the first patron should not pay for that.
    for (let run = 0; run < WARM_UP_RUNS; run++) {
      await models.detect(blank(96, 192))
      await models.recognise(blank(32, 128))
      await models.skim(blank(32, 128))
    }
  },
  async run(model, input) {
    const output = await models[model](input)
    return transfer(output, [output.data.buffer])
  },
} satisfies ModelWorkerApi)
