import { isRealDate } from '@venue-door/rules'
import { z } from 'zod'
import { LIMITS } from './limits'

// PostgreSQL refuses NUL and half a surrogate pair, and direction overrides make one name look like another.
const UNSTORABLE = /(?![\t\n])\p{Cc}|\p{Cs}|[\u202a-\u202e\u2066-\u2069]/gu

export function cleanText(value: string): string {
  return value.replace(UNSTORABLE, '').trim()
}

export function text(maxLength: number): z.ZodString {
  return z.string().overwrite(cleanText).max(maxLength, `Use at most ${maxLength} characters`)
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
  return text(maxLength).min(1, whenEmpty)
}

export const Id = z.guid().toLowerCase()
export const DateString = z.string().refine(isRealDate, 'Not a real date').meta({ format: 'date' })
export const Instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine((at) => isRealDate(at.slice(0, 10)), 'Not a real time')
export const Email = z.string().trim().toLowerCase().max(254).check(z.email('Enter an e-mail address'))
export const NewPassword = z
  .string()
  .min(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters`)
  .max(LIMITS.maxPasswordLength, `Use at most ${LIMITS.maxPasswordLength} characters`)
export const DeviceId = requiredText(128, 'A device id is needed')
export const PhotoCount = z.int().min(0).max(LIMITS.photosPerRecord, `Add at most ${LIMITS.photosPerRecord} photos`)

export const Nothing = z.object({})
export const ById = z.object({ id: Id })
export const Paged = z.object({ cursor: z.string().max(200).optional() })
export const CorrectionReason = requiredText(LIMITS.shortTextLength, 'Say why it is being corrected')

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() })
}
