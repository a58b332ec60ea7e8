import onnxProto, { type onnx as Onnx } from 'onnx-proto'

const { AttributeProto, ModelProto, NodeProto, TensorProto } = onnxProto.onnx

export type GraphNode = Onnx.NodeProto

export interface Weights {
  dims: number[]
  values: Float32Array
}

/** An attribute that is a list of integers, one integer or one float. */
type Attributes = Record<string, number[] | { int: number } | { float: number }>

export function makeNode(opType: string, input: string[], output: string, attributes: Attributes = {}): GraphNode {
  const attribute = Object.entries(attributes).map(([name, value]) => {
    if (Array.isArray(value)) return { name, type: AttributeProto.AttributeType.INTS, ints: value }
    if ('int' in value) return { name, type: AttributeProto.AttributeType.INT, i: value.int }
    return { name, type: AttributeProto.AttributeType.FLOAT, f: value.float }
  })
  return NodeProto.create({ name: output, opType, input, output: [output], attribute })
}

export const TO_FLOAT: Attributes = { to: { int: TensorProto.DataType.FLOAT } }

function ofAnyShape({ name }: Onnx.IValueInfoProto): Onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType: TensorProto.DataType.FLOAT } } }
}

/** An ONNX model opened for editing, with its float constants held by name. */
export class OnnxGraph {
  nodes: GraphNode[] = []
  readonly weights = new Map<string, Weights>()
  readonly #integers: Onnx.ITensorProto[] = []
  readonly #model: Onnx.ModelProto

  constructor(bytes: Uint8Array) {
    this.#model = ModelProto.decode(bytes)
    for (const node of (this.#model.graph?.node ?? []) as GraphNode[]) {
      const tensor = node.opType === 'Constant' ? node.attribute[0]?.t : undefined
      if (tensor?.dataType !== TensorProto.DataType.FLOAT) this.nodes.push(node)
      else {
        const values = new Float32Array(Uint8Array.from(tensor.rawData ?? []).buffer)
        this.weights.set(outputOf(node), { dims: (tensor.dims ?? []).map(Number), values })
      }
    }
  }

  addBytes(name: string, dims: number[], values: Uint8Array): void {
    this.#integers.push({ name, dims, dataType: TensorProto.DataType.UINT8, rawData: values })
  }

  /** From operator set 9 to 11, which has quantisation. Of what the recogniser uses, only Slice changed between them. */
  raiseOperatorSet(): void {
    this.#model.opsetImport = [{ domain: '', version: 11 }]
    for (const node of this.nodes.filter(({ opType }) => opType === 'Slice')) {
      for (const part of ['starts', 'ends', 'axes']) {
        const int64Data = node.attribute.find(({ name }) => name === part)?.ints ?? []
        const name = `${outputOf(node)}.${part}`
        this.#integers.push({ name, dims: [int64Data.length], dataType: TensorProto.DataType.INT64, int64Data })
        node.input.push(name)
      }
      node.attribute = []
    }
  }

  weightsOf(node: GraphNode, inputIndex: number): Weights {
    const weights = this.weights.get(node.input[inputIndex] ?? '')
    if (!weights) throw new Error(`${node.name} has no constant input ${inputIndex}`)
    return weights
  }

  /** The one number that a node such as Mul or Add applies, if it is of that kind. */
  scalarOf(node: GraphNode | undefined, opType: string): number | undefined {
    if (node?.opType !== opType) return undefined
    return node.input.map((name) => this.weights.get(name)).find((weights) => weights?.values.length === 1)?.values[0]
  }

  readersOf(node: GraphNode): GraphNode[] {
    return this.nodes.filter(({ input }) => input.includes(outputOf(node)))
  }

  /** The next node, where only one reads this node's output. */
  after(node: GraphNode | undefined): GraphNode | undefined {
    const readers = node ? this.readersOf(node) : []
    return readers.length === 1 ? readers[0] : undefined
  }

  last(opType: string): GraphNode {
    const node = this.nodes.findLast((other) => other.opType === opType)
    if (!node) throw new Error(`The model has no ${opType}`)
    return node
  }

  /** Puts `added` where the first of `removed` stood. */
  replace(removed: GraphNode[], added: GraphNode[]): void {
    this.nodes = this.nodes.flatMap((node) => (node === removed[0] ? added : removed.includes(node) ? [] : [node]))
  }

  /** Large weights are stored as 16-bit integers and a scale, which halves the file. The runtime expands them on loading. */
  encode(): Uint8Array {
    const used = new Set(this.nodes.flatMap((node) => node.input))
    const initializer = [...this.#integers]
    const expansions: GraphNode[] = []
    const store = (name: string, dims: number[], values: Float32Array | Int16Array) => {
      const dataType = values instanceof Int16Array ? TensorProto.DataType.INT16 : TensorProto.DataType.FLOAT
      initializer.push({ name, dims, dataType, rawData: new Uint8Array(values.buffer) })
    }
    for (const [name, { dims, values }] of this.weights) {
      if (!used.has(name)) continue
      if (values.length < 20_000) {
        // Many processors are far slower with numbers that are all but zero.
        store(
          name,
          dims,
          values.map((value) => (Math.abs(value) < 1e-20 ? 0 : value)),
        )
        continue
      }
      const step = values.reduce((most, value) => Math.max(most, Math.abs(value)), 0) / 32_767
      store(
        `${name}.steps`,
        dims,
        Int16Array.from(values, (value) => Math.round(value / step)),
      )
      store(`${name}.step`, [], Float32Array.of(step))
      expansions.push(
        makeNode('Cast', [`${name}.steps`], `${name}.float`, TO_FLOAT),
        makeNode('Mul', [`${name}.float`, `${name}.step`], name),
      )
    }
    const { name, input, output } = this.#model.graph ?? {}
    const node = [...expansions, ...this.nodes]
    const graph = { name, input: input?.map(ofAnyShape), output: output?.map(ofAnyShape), initializer, node }
    return ModelProto.encode({ ...this.#model, graph }).finish()
  }
}

export const outputOf = (node: GraphNode): string => node.output[0] ?? ''
