/** Valid input for any route or command, so that generated tests reach the handler and not only the validator. */
import type { CommandInput, CommandType, Route } from '@venue-door/protocol'
import { z } from 'zod'
import { BAN, PATRON, START } from './harness'

export const INSPECTION = {
  visitedAt: START,
  agency: 'Liquor licensing',
  officerName: 'Dee Harrow',
  purpose: 'Routine',
}
export const INCIDENT = {
  kind: 'removal',
  happenedAt: START,
  place: 'Main bar',
  description: 'Refused to leave',
  actionTaken: 'Walked out',
} as const

export function sampleCommands(recordId: string): { [T in CommandType]: CommandInput<T> } {
  return {
    'entry.record': { ...PATRON, outcome: 'allowed' },
    'counter.change': { delta: 1 },
    'counter.set': { setTo: 10 },
    'ban.raise': BAN,
    'warning.delete': { recordId },
    'inspection.record': INSPECTION,
    'inspection.delete': { recordId },
    'incident.record': INCIDENT,
    'incident.note': { recordId, text: 'Police attended' },
    'incident.signOff': { recordId },
  }
}

/** Every id and photo path in a sample points at these. */
export interface Target {
  id: string
  photoPath: string
}

type Schema = z.core.JSONSchema.JSONSchema

function sampleString({ format, pattern, minLength = 1 }: Schema, name: string, target: Target): string {
  if (format === 'uuid' || format === 'guid') return target.id
  if (format === 'date') return START.slice(0, 10)
  if (format === 'date-time') return START
  if (format === 'email') return `${crypto.randomUUID()}@example.test`
  if (name === 'timeZone') return 'Australia/Sydney'
  return pattern && new RegExp(pattern).test(target.photoPath) ? target.photoPath : 'x'.repeat(minLength)
}

function sampleOf(schema: Schema, name: string, target: Target): unknown {
  const choice = (schema.anyOf ?? schema.oneOf)?.[0]
  if (choice) return sampleOf(choice, name, target)
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const needed = Object.entries(schema.properties ?? {}).filter(([key]) => schema.required?.includes(key))
      return Object.fromEntries(needed.map(([key, field]) => [key, sampleOf(field as Schema, key, target)]))
    }
    case 'array':
      return Array.from({ length: schema.minItems ?? 1 }, () => sampleOf((schema.items ?? {}) as Schema, name, target))
    case 'string':
      return sampleString(schema, name, target)
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1)
    default:
      return schema.type === 'boolean' ? true : null
  }
}

/** Fields that the sampler cannot work out from a route's schema, or optional ones that are worth trying. */
const OVERRIDES: Record<string, (target: Target) => Partial<Record<'params' | 'query' | 'body', object>>> = {
  'POST /error-reports': () => ({ body: { reports: [] } }),
  'POST /exports': ({ id }) => ({ body: { kind: 'person-pdf', personRef: `${id}/0` } }),
  'POST /people/search': () => ({ body: { q: 'quill' } }),
  'PUT /auth/pin': () => ({ body: { pin: '402917' } }),
  'POST /sync/push': ({ id }) => ({ body: { onBehalfOf: id } }),
}

export function sampleInput(route: Route, target: Target): object {
  const overrides = OVERRIDES[`${route.method} ${route.path}`]?.(target) ?? {}
  const parts = (['params', 'query', 'body'] as const).flatMap((part) => {
    const schema = route[part]
    if (!schema) return []
    if (schema === 'bytes') return [[part, Buffer.from('x')]]
    const made = sampleOf(z.toJSONSchema(schema, { io: 'input' }), part, target)
    const sample = { ...(made as object), ...overrides[part] }
    const { error } = schema.safeParse(sample)
    if (error)
      throw new Error(`Add ${route.method} ${route.path} to OVERRIDES in samples.ts: ${z.prettifyError(error)}`)
    return [[part, sample]]
  })
  return Object.fromEntries(parts)
}
