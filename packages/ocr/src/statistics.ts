/** The value below which `fraction` of the values lie; 0 for no values. */
export function quantile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0
}
