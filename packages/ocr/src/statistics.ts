/** The value below which `fraction` of the values lie; 0 for no values. */
export function quantile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0
}

const PIXELS_SAMPLED = 2_000

/** From a sample of the pixels, since sorting them all costs a tenth of a reading. An odd step meets every column. */
export function shadeQuantiles(brightness: Float32Array, fractions: readonly number[]): number[] {
  const step = 1 + 2 * Math.floor(brightness.length / (2 * PIXELS_SAMPLED))
  const some = new Float32Array(Math.ceil(brightness.length / step))
  for (let at = 0; at < some.length; at++) some[at] = brightness[at * step] ?? 0
  some.sort()
  return fractions.map((fraction) => some[Math.floor((some.length - 1) * fraction)] ?? 0)
}
