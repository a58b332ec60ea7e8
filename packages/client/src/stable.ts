/** Screens redraw when a value's identity changes, so these keep it until the value itself does. */

/** Remembers its last result, for as long as it is given the very same arguments. */
export function memoised<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined
  return (...args) => {
    if (!last || args.some((arg, index) => arg !== last?.args[index])) last = { args, result: compute(...args) }
    return last.result
  }
}

/** The earlier object, where each field is the very same. */
export function reuseIfSame<Value extends object>(earlier: Value | null | undefined, value: Value): Value {
  const keys = Object.keys(value) as (keyof Value)[]
  return earlier && keys.every((key) => earlier[key] === value[key]) ? earlier : value
}

/** The earlier value, where it holds the same data. For small values only. */
export function reuseIfEqual<Value>(earlier: Value | undefined, value: Value): Value {
  return earlier !== undefined && JSON.stringify(earlier) === JSON.stringify(value) ? earlier : value
}
