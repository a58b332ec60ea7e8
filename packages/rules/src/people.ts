import { idNumberKey } from './id-numbers'
import { sameName } from './names'

export interface Person {
  fullName?: string | null
  dob?: string | null
  idNumber?: string | null
}

export function sameIdNumber(a: Person, b: Person): boolean {
  const key = idNumberKey(a.idNumber)
  return key !== null && key === idNumberKey(b.idNumber)
}

export function sameNameAndDob(a: Person, b: Person): boolean {
  return Boolean(a.dob) && a.dob === b.dob && sameName(a.fullName ?? '', b.fullName ?? '')
}

export function samePerson(a: Person, b: Person): boolean {
  return sameIdNumber(a, b) || sameNameAndDob(a, b)
}
