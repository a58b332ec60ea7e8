import { countryOf } from '../documents/issuers'
import { ENDS_AS_STREET, OFFICIAL_WORDING, TITLES } from '../documents/words'
import { asLetters, lettersAndDigits, tidy } from '../text'
import type { Card } from './card'
import { type Cell, confidencesOf, isText } from './cells'
import { issuersNamedIn } from './find-issuer'

const LEAST_MEAN_CONFIDENCE = 0.8

const printedText = (cell: Cell): string => cell.characters.map(({ printed }) => printed).join('')

export function meanConfidence(cell: Cell): number {
  const confidences = confidencesOf(cell)
  return confidences.length > 0 ? confidences.reduce((a, b) => a + b) / confidences.length : 1
}

/** A cell's text without a field's number or letter before it, and with look-alikes and lost spaces mended. */
function nameLetters(cell: Cell): string {
  return printedText(cell)
    .replace(/^(?:1[., ]*2(?=.*,)|[1-2][.,]?|a ?[)\]]?) ?(?=\p{Lu})/u, '')
    .replace(/(?<=\p{L})[0158](?!\d)|^[05](?=['’]?\p{L}{2})/gu, asLetters)
    .replace(/(?<=\p{Lu})l(?=\p{Lu})/gu, 'I')
    .replace(/(?<=\p{Ll})I(?![\p{L}.])/gu, 'l')
    .replace(/(?<=\p{Ll}{3})(?<!Fitz)(?=\p{Lu})/gu, ' ')
}

function namesIssuer(card: Card, text: string): boolean {
  return issuersNamedIn(text).some(({ issuer, length }) => {
    const isOwn = card.issuer && [card.issuer.id, countryOf(card.issuer.id)].includes(issuer.id)
    return (isOwn || (!card.issuer && length > 8)) && lettersAndDigits(text).length < length + 3
  })
}

/** Whether a cell could be all or part of a person's name. */
export function isNameLike(card: Card, cell: Cell): boolean {
  if (!isText(cell) || meanConfidence(cell) < LEAST_MEAN_CONFIDENCE) return false
  if (!/^(?:(?:van|von|de[lr]?|d[aiu']|la) ?)*\p{Lu}[\p{L}'’ .,*-]+$/u.test(nameLetters(cell))) return false
  if (OFFICIAL_WORDING.test(cell.text) || ENDS_AS_STREET.test(cell.text) || card.isTranslation(cell)) return false
  // People are called Washington, too.
  const isLabelled = ['familyName', 'givenNames'].includes(card.beside(cell, -1)?.meaning ?? '')
  return isLabelled || !namesIssuer(card, cell.text)
}

export const hasCapitalWord = (cell: Cell): boolean => /\p{Lu}{2}/u.test(printedText(cell))

function cleaned(parts: readonly string[]): string {
  const name = tidy(parts.join(' ').replace(/[,.*]/g, ' ').replace(/ ?- ?/g, '-')).toUpperCase()
  return name.replace(TITLES, '')
}

export const joinNames = (cells: readonly Cell[]): string => cleaned(cells.map(nameLetters))

/** A name without labels, given names first. A comma, or a family name in capitals, tells the order where there is one. */
export function nameInSpokenOrder(cells: readonly Cell[], isGivenNameFirst: boolean): string {
  const lines = cells.map(nameLetters)
  const [first = '', ...rest] = lines
  if (rest.length > 0 && (!isGivenNameFirst || first.endsWith(','))) return cleaned([...rest, first])
  const text = lines.join(' ')
  const [, family, given] = /^(.+?),(.+)$/.exec(text) ?? /^([\p{Lu}'’ -]{2,}) (\p{Lu}\p{Ll}.*)$/u.exec(text) ?? []
  return cleaned(family && given ? [given, family] : [text.replace(/(?<=\p{Ll}{2})(?=\p{Lu}{2})/gu, ' ')])
}
