import {
  enclose,
  findText,
  findTextClosely,
  type Models,
  type Page,
  Picture,
  type Raster,
  recognise,
} from '@venue-door/ocr'
import { fuller } from '../fuller'
import { readCode } from '../read-code'
import { hasEssentials, type PhotoReading, type ReadOptions } from '../reading'
import { uprightLines } from './page-lines'
import { judgeQuality } from './quality'
import { readPage } from './read-page'

export interface PhotoTools {
  models: Models
  /** The text of a QR or PDF417 code in the photo. */
  findCode(photo: Raster): Promise<string | null>
}

/** The fields in a photo of an ID: from a code if it shows one, or else from its print. */
export async function readPhoto(
  photo: Raster,
  { models, findCode }: PhotoTools,
  options: ReadOptions,
): Promise<PhotoReading> {
  const picture = new Picture(photo)
  // The detector is started first, so that it runs on other cores while this one looks for a code.
  const [page, codeText] = await Promise.all([findText(models.detect, picture), findCode(photo)])
  const fromCode = readCode(codeText ?? '', options)
  // Anyone can make a QR, so one stuck on a card must not speak over the card's own print.
  if (fromCode?.source === 'barcode' && hasEssentials(fromCode)) return { reading: fromCode, quality: 'ok' }

  const read = async (found: Page, using: Models) =>
    readPage(await uprightLines(found, (line, look) => recognise(using, picture, line, look)), options)
  let reading = await read(page, models)
  if (!hasEssentials(reading)) {
    const unhurried = { ...models, skim: models.recognise }
    reading = fuller(reading, await read(await findTextClosely(models.detect, picture, page), unhurried))
  }
  if (fromCode && !reading.fields.dob) reading = fromCode
  if (hasEssentials(reading)) return { reading, quality: 'ok' }
  const part = page.lines.length > 2 ? enclose(page.lines, page.angle, 0) : picture.whole
  return { reading, quality: judgeQuality(picture, part) }
}
