import type { IdReading } from './reading'

const countRead = ({ fields }: IdReading): number => Object.values(fields).filter(Boolean).length

/** Two tries at one photo: the one that read more, with its gaps filled. If they differ on the birth date, neither is believed. */
export function fuller(first: IdReading, second: IdReading): IdReading {
  const isSecondBetter = first.source === second.source ? countRead(second) > countRead(first) : second.source === 'mrz'
  const [best, other] = isSecondBetter ? [second, first] : [first, second]
  const fields = { ...best.fields }
  const alternatives = { ...best.alternatives }
  fields.fullName ??= other.fields.fullName
  fields.idNumber ??= other.fields.idNumber
  if (!fields.dob && best.disagreements.length === 0) {
    fields.dob = other.fields.dob
    if (other.alternatives.dob) alternatives.dob = other.alternatives.dob
  } else if (best.source === 'print' && other.fields.dob && other.fields.dob !== fields.dob) {
    fields.dob = null
    delete alternatives.dob
  }
  return { ...best, fields, alternatives }
}
