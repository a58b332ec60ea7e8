import { createHash } from 'node:crypto'

/** Every choice in a run comes from here, so a seed names the whole run. */
export class Random {
  private draws = 0

  constructor(private readonly seed: number) {}

  /** From 0 up to, but not including, `limit`. */
  below(limit: number): number {
    return this.bytes().readUInt32BE() % limit
  }

  chance(percent: number): boolean {
    return this.below(100) < percent
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.below(items.length)] : undefined
  }

  /** A key, as often as its weight says. */
  weighted<Key extends string>(weights: Record<Key, number>): Key {
    return this.pick(Object.entries<number>(weights).flatMap(([key, weight]) => Array(weight).fill(key)))
  }

  uuid = (): string =>
    this.bytes()
      .toString('hex', 0, 16)
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')

  private bytes(): Buffer {
    return createHash('sha256')
      .update(`${this.seed}:${this.draws++}`)
      .digest()
  }
}
