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

export interface Slot {
  startsAt: string
  arrivals: number
  peak: number
  /** At the slot's end. */
  inside: number
}

/** One night's events, in any order, in equal slots of time. An event outside the period falls in its nearest slot. */
export function occupancyBySlot(
  events: readonly (Happening & OccupancyChange)[],
  { fromAt, toAt }: { fromAt: string; toAt: string },
  slotMs: number,
): Slot[] {
  const waiting = [...events].sort(inOrderOfHappening).reverse()
  const slots: Slot[] = []
  let inside = 0
  for (let startMs = Date.parse(fromAt); startMs < Date.parse(toAt); startMs += slotMs) {
    const endMs = startMs + slotMs < Date.parse(toAt) ? startMs + slotMs : Infinity
    let [arrivals, peak] = [0, inside]
    for (let event = waiting.at(-1); event && Date.parse(event.at) < endMs; event = waiting.at(-1)) {
      waiting.pop()
      inside = stepOccupancy(inside, event)
      peak = Math.max(peak, inside)
      if (event.delta > 0) arrivals++
    }
    slots.push({ startsAt: new Date(startMs).toISOString(), arrivals, peak, inside })
  }
  return slots
}
