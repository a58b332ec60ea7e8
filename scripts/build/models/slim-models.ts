import { type GraphNode, makeNode, OnnxGraph, outputOf } from './onnx-graph'
import { quantiseWideConvs } from './quantise'

/** `x * scale + shift`, as the two nodes that follow `node`. PP-OCR's backbone has such a pair around each activation. */
function affineAfter(graph: OnnxGraph, node: GraphNode) {
  const mul = graph.after(node)
  const add = graph.after(mul)
  const [scale, shift] = [graph.scalarOf(mul, 'Mul'), graph.scalarOf(add, 'Add')]
  return mul && add && scale !== undefined && shift !== undefined ? { mul, add, scale, shift } : undefined
}

function transform(values: Float32Array, scale: number, shift: number): void {
  values.set(values.map((value) => value * scale + shift))
}

function foldAffineIntoConvBefore(graph: OnnxGraph, conv: GraphNode): void {
  const affine = affineAfter(graph, conv)
  if (!affine) return
  transform(graph.weightsOf(conv, 1).values, affine.scale, 0)
  transform(graph.weightsOf(conv, 2).values, affine.scale, affine.shift)
  conv.output = affine.add.output
  graph.replace([affine.mul, affine.add], [])
}

/** `x * clip(x + 3, 0, 6) / 6` in two passes over the tensor instead of four. */
function fuseHardSwish(graph: OnnxGraph, add: GraphNode): GraphNode | undefined {
  const clip = graph.after(add)
  const mul = graph.after(clip)
  const div = graph.after(mul)
  if (graph.scalarOf(add, 'Add') !== 3 || clip?.opType !== 'Clip' || !mul || !div) return undefined
  const x = add.input[0] ?? ''
  const gate = makeNode('HardSigmoid', [x], outputOf(clip), { alpha: { float: 1 / 6 }, beta: { float: 0.5 } })
  const product = makeNode('Mul', [x, outputOf(gate)], outputOf(div))
  graph.replace([add, clip, mul, div], [gate, product])
  return product
}

function foldAffineIntoConvAfter(graph: OnnxGraph, activation: GraphNode): void {
  const affine = affineAfter(graph, activation)
  const conv = graph.after(affine?.add)
  if (!affine || conv?.opType !== 'Conv') return
  const { dims, values } = graph.weightsOf(conv, 1)
  if (dims[2] === 1 && dims[3] === 1) {
    const inputs = dims[1] ?? 0
    const biases = graph.weightsOf(conv, 2).values
    const rowSum = (row: number) => values.subarray(row * inputs, (row + 1) * inputs).reduce((a, b) => a + b)
    biases.set(biases.map((bias, row) => bias + affine.shift * rowSum(row)))
    conv.input[0] = outputOf(activation)
    graph.replace([affine.mul, affine.add], [])
  } else {
    // A wider kernel pads with zeros, which the shift must not reach, so only the scale moves.
    const shift = `${outputOf(affine.add)}.shift`
    graph.weights.set(shift, { dims: [1], values: Float32Array.of(affine.shift / affine.scale) })
    affine.add.input = [outputOf(activation), shift]
    graph.replace([affine.mul], [])
  }
  transform(values, affine.scale, 0)
}

/** The same arithmetic in fewer passes over memory. */
function foldBackbone(graph: OnnxGraph): void {
  for (const node of graph.nodes) if (node.opType === 'Conv') foldAffineIntoConvBefore(graph, node)
  for (const node of graph.nodes) {
    const activation = fuseHardSwish(graph, node)
    if (activation) foldAffineIntoConvAfter(graph, activation)
  }
}

export function slimDetector(model: Uint8Array): Uint8Array {
  const graph = new OnnxGraph(model)
  foldBackbone(graph)
  return graph.encode()
}

/** The export fixes a line's height at 48 px in one pooling step. Averaging over any height lets it read 32 px too. */
function acceptAnyHeight(graph: OnnxGraph): void {
  const pool = graph.last('AveragePool')
  const rows = makeNode('ReduceMean', pool.input, `${outputOf(pool)}.rows`, { axes: [2] })
  const pairs = makeNode('AveragePool', rows.output, outputOf(pool), { kernel_shape: [1, 2], strides: [1, 2] })
  graph.replace([pool], [rows, pairs])
}

function keepClasses(graph: OnnxGraph, classes: number[]): void {
  const matrix = graph.weightsOf(graph.last('MatMul'), 1)
  const biases = graph.weightsOf(graph.last('Add'), 1)
  const [rows = 0, columns = 0] = matrix.dims
  const keep = (values: Float32Array, row: number) => classes.map((column) => values[row * columns + column] ?? 0)
  matrix.values = Float32Array.from(Array.from({ length: rows }, (_, row) => keep(matrix.values, row)).flat())
  matrix.dims = [rows, classes.length]
  biases.values = Float32Array.from(keep(biases.values, 0))
  biases.dims = [classes.length]
}

/** The recogniser, with its 6,625 mostly Chinese classes cut down to the blank and then `alphabet`, in that order. */
export function slimRecogniser(
  model: Uint8Array,
  dictionary: string,
  alphabet: string,
  { isQuantised = false } = {},
): Uint8Array {
  const graph = new OnnxGraph(model)
  const characters = ['', ...dictionary.split('\n'), ' ']
  const classes = ['', ...alphabet].map((character) => characters.indexOf(character))
  if (classes.includes(-1)) throw new Error('The alphabet has a character that the recogniser does not know')
  foldBackbone(graph)
  acceptAnyHeight(graph)
  keepClasses(graph, classes)
  if (isQuantised) quantiseWideConvs(graph)
  return graph.encode()
}
