import type { RunModel } from '@venue-door/ocr'
import type * as Runtime from 'onnxruntime-web'

/** A model on the given build of onnxruntime-web, which differs between a browser and Node. */
export async function openModel(
  runtime: Pick<typeof Runtime, 'InferenceSession' | 'Tensor'>,
  bytes: Uint8Array,
): Promise<RunModel> {
  const session = await runtime.InferenceSession.create(bytes)
  return async ({ data, dims }) => {
    const [output] = Object.values(await session.run({ x: new runtime.Tensor('float32', data, dims) }))
    if (!(output?.data instanceof Float32Array)) throw new Error('The model gave no scores')
    return { data: output.data, dims: output.dims }
  }
}
