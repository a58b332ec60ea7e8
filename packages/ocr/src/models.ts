export interface Tensor {
  data: Float32Array
  dims: readonly number[]
}

/** Runs a model, and may take the input's buffer over. Calls overlap, so that several cores can share them. */
export type RunModel = (input: Tensor) => Promise<Tensor>

/** PP-OCR's two networks. */
export interface Models {
  detect: RunModel
  recognise: RunModel
  /** The recogniser in 8-bit arithmetic: a third faster, and a little worse on poor print. */
  skim: RunModel
}
