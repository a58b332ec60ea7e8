import type { IdReading } from './reading'

const countRead = ({ fields }: IdReading): number => Object.values(fields).filter(Boolean).length

/** Of two tries at one photo, the one that read more. If they differ on the birth date, neither is believed. */
export function fuller(first: IdReading, second: IdReading): IdReading {
  const [best, other] = countRead(second) > countRead(first) ? [second, first] : [first, second]
  const isDisputed = best.source === 'print' && other.fields.dob !== null && other.fields.dob !== best.fields.dob
  if (!isDisputed) return best
  return { ...best, fields: { ...best.fields, dob: null }, alternatives: { idExpiry: best.alternatives.idExpiry } }
}
