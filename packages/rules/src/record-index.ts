import { idNumberKey, lookAlikeKey } from './id-numbers'
import type { Person } from './people'

/** Narrows thousands of records to the few that could match a person, so names are only compared for those. */
export class RecordIndex<T extends { idNumber?: string | null }> {
  private readonly buckets = new Map<string, T[]>()

  constructor(
    records: Iterable<T>,
    private readonly dobOf: (record: T) => string | null | undefined,
  ) {
    for (const record of records) this.add(record)
  }

  add(record: T): void {
    for (const key of this.keysOf(record)) {
      const bucket = this.buckets.get(key)
      if (bucket) bucket.push(record)
      else this.buckets.set(key, [record])
    }
  }

  /** Takes out the very object that was added. */
  remove(record: T): void {
    for (const key of this.keysOf(record)) {
      const rest = this.buckets.get(key)?.filter((other) => other !== record)
      if (rest?.length) this.buckets.set(key, rest)
      else this.buckets.delete(key)
    }
  }

  /** Records that share a birth date or a look-alike number with any of these. */
  candidates(...people: Person[]): T[] {
    return [...new Set(people.flatMap(bucketKeys).flatMap((key) => this.buckets.get(key) ?? []))]
  }

  private keysOf(record: T): string[] {
    return bucketKeys({ dob: this.dobOf(record), idNumber: record.idNumber })
  }
}

function bucketKeys({ dob, idNumber }: Person): string[] {
  const numberKey = idNumberKey(idNumber)
  const keys = dob ? [dob] : []
  if (numberKey) keys.push(`#${lookAlikeKey(numberKey) ?? numberKey}`)
  return keys
}
