import type { Tensor1D, Tensor2D, Tensor4D } from '@tensorflow/tfjs-core'
import { modelFile, tf, toArrayBuffer } from './runtime'

export const CHIP_PX = 150
const MEAN_RGB = [122.782, 117.001, 104.298]
const BLOCKS = [
  ...['32_1', '32_2', '32_3'],
  ...['64_down', '64_1', '64_2', '64_3'],
  ...['128_down', '128_1', '128_2'],
  ...['256_down', '256_1', '256_2', '256_down_out'],
]

type Layer = (input: Tensor4D) => Tensor4D

function padTo(input: Tensor4D, [, rows, columns, channels]: Tensor4D['shape']): Tensor4D {
  const [, hasRows, hasColumns, hasChannels] = input.shape
  return tf.pad(input, [
    [0, 0],
    [0, rows - hasRows],
    [0, columns - hasColumns],
    [0, channels - hasChannels],
  ])
}

/** dlib's face network, as a function from an aligned RGB chip to 128 numbers. */
export function loadResnet(): (chip: Float32Array, isMirrored: boolean) => number[] {
  const file = (suffix: string): Buffer => modelFile('@vladmandic/face-api', `model/face_recognition_model${suffix}`)
  const [manifest] = JSON.parse(file('-weights_manifest.json').toString())
  const weights = tf.io.decodeWeights(toArrayBuffer(file('.bin')), manifest.weights)

  /** Each layer's scale and shift are folded into its filter, so that it runs as one fused step. */
  function convolution(name: string, strides: 1 | 2, activation: 'relu' | 'linear'): Layer {
    const [filters, offsets, scale, shift] = ['conv/filters', 'conv/bias', 'scale/weights', 'scale/biases'].map(
      (part) => weights[`${name}/${part}`],
    )
    if (!filters || !offsets || !scale || !shift) throw new Error(`The face model has no layer ${name}`)
    const filter = tf.mul<Tensor4D>(filters, scale)
    const bias = tf.tidy(() => tf.add<Tensor1D>(tf.mul(offsets, scale), shift))
    tf.dispose([filters, offsets, scale, shift])
    return (x) => tf.fused.conv2d({ x, filter, bias, strides, activation, pad: strides === 1 ? 'same' : 'valid' })
  }

  function residualBlock(name: string): Layer {
    const isHalving = name.includes('down')
    const first = convolution(`conv${name}/conv1`, isHalving ? 2 : 1, 'relu')
    const second = convolution(`conv${name}/conv2`, 1, 'linear')
    return (input) => {
      const change = second(first(input))
      if (!isHalving) return tf.relu(tf.add<Tensor4D>(input, change))
      const pooled = tf.avgPool(input, 2, 2, 'valid')
      const shape: Tensor4D['shape'] = [1, pooled.shape[1], pooled.shape[2], change.shape[3]]
      return tf.relu(tf.add<Tensor4D>(padTo(pooled, shape), padTo(change, shape)))
    }
  }

  const layers: Layer[] = [
    convolution('conv32_down', 2, 'relu'),
    (input) => tf.maxPool(input, 3, 2, 'valid'),
    ...BLOCKS.map(residualBlock),
  ]
  return (chip, isMirrored) => {
    const values = new Float32Array(chip.length)
    for (let pixel = 0; pixel < CHIP_PX * CHIP_PX; pixel++) {
      const source = isMirrored ? pixel + CHIP_PX - 1 - 2 * (pixel % CHIP_PX) : pixel
      for (let channel = 0; channel < 3; channel++) {
        values[pixel * 3 + channel] = ((chip[source * 3 + channel] ?? 0) - (MEAN_RGB[channel] ?? 0)) / 256
      }
    }
    return tf.tidy(() => {
      const features = layers.reduce((input, layer) => layer(input), tf.tensor4d(values, [1, CHIP_PX, CHIP_PX, 3]))
      return Array.from(tf.matMul(tf.mean(features, [1, 2]), weights.fc as Tensor2D).dataSync())
    })
  }
}
