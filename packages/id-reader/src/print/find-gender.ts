import type { Gender } from '../reading'
import { genderNamed } from '../text'
import type { Card, Found } from './card'

/** "F", "Female", or a pair such as "K/F" whose second is the international letter. */
const GENDER = /^(?:[A-Z]{1,3} ?\/ ?)?([MFX]|MALE|FEMALE)(?![A-Z])/

export function findGender(card: Card): Found<Gender> | undefined {
  for (const cell of card.labels('gender').flatMap((label) => card.valuesOf(label))) {
    const value = genderNamed(GENDER.exec(cell.text)?.[1] ?? '')
    if (value) return { value, cells: [cell] }
  }
  return undefined
}
