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

/** A plain loop, since it crosses a night's rows three times between Allow and the next scan. */
function endsWith(rows: readonly unknown[], tail: readonly unknown[]): boolean {
  const offset = rows.length - tail.length
  for (let index = 0; index < tail.length; index++) if (tail[index] !== rows[index + offset]) return false
  return true
}

/**
 * Folds a newest-first list from its oldest row. Where rows have only been added in front, as at each Allow, it goes on
 * from the last result and leaves a night's thousands of rows unread. `key` names whatever else `step` depends on.
 */
export function runningFold<Row, Value>(): (
  rows: readonly Row[],
  key: string,
  start: Value,
  step: (value: Value, row: Row) => Value,
) => Value {
  let last: { rows: readonly Row[]; key: string; value: Value } | undefined
  return (rows, key, start, step) => {
    const addedCount = rows.length - (last?.rows.length ?? 0)
    const goesOn = last?.key === key && (last.rows === rows || endsWith(rows, last.rows))
    const value =
      last && goesOn ? rows.slice(0, addedCount).reduceRight(step, last.value) : rows.reduceRight(step, start)
    last = { rows, key, value }
    return value
  }
}
