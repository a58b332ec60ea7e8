import { type GraphNode, makeNode, type OnnxGraph, outputOf, TO_FLOAT } from './onnx-graph'

const ZERO_POINT = 128
/** Narrower layers gain little, and cost accuracy. */
const NARROWEST_CHANNELS = 240

/**
 * Runs a 1 x 1 convolution in 8-bit integers, of which WebAssembly multiplies twice as many at once. Each output
 * channel's weights have their own scale, and the input's is found at each run.
 */
function quantise(graph: OnnxGraph, conv: GraphNode): void {
  const { dims, values } = graph.weightsOf(conv, 1)
  const [outputs = 0, inputs = 0] = dims
  const name = (part: string): string => `${outputOf(conv)}.${part}`
  const steps = Float32Array.from(
    { length: outputs },
    (_, row) => Math.max(1e-12, ...values.subarray(row * inputs, (row + 1) * inputs).map(Math.abs)) / 127,
  )
  const bytes = Uint8Array.from(
    values,
    (value, at) => ZERO_POINT + Math.round(value / (steps[Math.floor(at / inputs)] ?? 1)),
  )
  graph.addBytes(name('weights'), dims, bytes)
  graph.addBytes(name('zero'), [], Uint8Array.of(ZERO_POINT))
  graph.weights.set(name('steps'), { dims: [outputs, 1, 1], values: steps })
  graph.weights.set(name('biases'), { dims: [outputs, 1, 1], values: graph.weightsOf(conv, 2).values })
  const toBytes = makeNode('DynamicQuantizeLinear', conv.input.slice(0, 1), name('x'))
  toBytes.output.push(name('x.step'), name('x.zero'))
  graph.replace(
    [conv],
    [
      toBytes,
      makeNode('ConvInteger', [name('x'), name('weights'), name('x.zero'), name('zero')], name('sums')),
      makeNode('Cast', [name('sums')], name('float'), TO_FLOAT),
      makeNode('Mul', [name('steps'), name('x.step')], name('scales')),
      makeNode('Mul', [name('float'), name('scales')], name('scaled')),
      makeNode('Add', [name('scaled'), name('biases')], outputOf(conv)),
    ],
  )
}

export function quantiseWideConvs(graph: OnnxGraph): void {
  graph.raiseOperatorSet()
  for (const node of graph.nodes) {
    if (node.opType !== 'Conv' || node.input.length < 3) continue
    const [outputs = 0, inputs = 0, height] = graph.weightsOf(node, 1).dims
    if (height === 1 && Math.min(outputs, inputs) >= NARROWEST_CHANNELS) quantise(graph, node)
  }
}
