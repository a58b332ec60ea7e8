import { idNumberKey, type Person, searchText } from '@venue-door/rules'
import type { PersonKeys } from './tables/columns'

export function personKeys(person: Person): PersonKeys {
  return { searchText: searchText(person), idKey: idNumberKey(person.idNumber) }
}
