export interface Happening {
  at: string
  /** Breaks ties between equal times. */
  sequence?: number
}

export interface OccupancyChange {
  delta: number
  /** A supervisor's reset or head count. */
  setTo?: number | null
}

export function inOrderOfHappening(a: Happening, b: Happening): number {
  return Date.parse(a.at) - Date.parse(b.at) || (a.sequence ?? 0) - (b.sequence ?? 0)
}

export function stepOccupancy(inside: number, change: OccupancyChange): number {
  return Math.max(0, change.setTo ?? inside + change.delta)
}

/** One trading night's events, in any order. */
export function foldOccupancy(events: readonly (Happening & OccupancyChange)[]): number {
  return [...events].sort(inOrderOfHappening).reduce(stepOccupancy, 0)
}
