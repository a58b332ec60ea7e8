import { z } from 'zod'
import { ERROR_STATUS, type ErrorCode } from '../errors'
import { Instant, Paged, pageOf } from '../fields'
import { defineRoute } from '../route'

export const ERROR_NAMES = [
  'Error',
  'TypeError',
  'RangeError',
  'SyntaxError',
  'ReferenceError',
  'Refusal',
  'Unreachable',
  'other',
] as const

/** Only closed lists and numbers, so that no report has room for patron data. */
export const ErrorReport = z.object({
  kind: z.enum(['crash', 'text_recognition', 'sync', 'upload', 'storage', 'camera']),
  at: Instant,
  errorName: z.enum(ERROR_NAMES),
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]).nullable(),
  /** Positions in the app's bundle. */
  frames: z.array(z.object({ line: z.int32().min(0), column: z.int32().min(0) })).max(10),
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/),
})
export type ErrorReport = z.infer<typeof ErrorReport>

export const reportErrorsRoute = defineRoute({
  method: 'POST',
  path: '/error-reports',
  summary: 'Report crashes and non-fatal errors',
  access: 'guard',
  maxPerMinute: 60,
  body: z.object({ reports: z.array(ErrorReport).max(50) }),
  response: z.object({ received: z.int() }),
})

export const errorReportsRoute = defineRoute({
  method: 'GET',
  path: '/error-reports',
  summary: "The last 30 days' error reports, newest first",
  access: 'supervisor',
  query: Paged,
  response: pageOf(ErrorReport.extend({ id: z.string(), deviceId: z.string() })),
})
