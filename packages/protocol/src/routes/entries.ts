import { z } from 'zod'
import { ById, DateString, pageOf, text } from '../fields'
import { LIMITS } from '../limits'
import { Correction, PatronEntry } from '../records'
import { defineRoute } from '../route'

export const entriesRoute = defineRoute({
  method: 'GET',
  path: '/entries',
  summary: "A trading night's entries, newest first. Guards read the last seven nights",
  access: 'guard',
  query: z.object({
    night: DateString.optional(),
    q: text(LIMITS.nameLength).optional(),
    cursor: z.string().max(200).optional(),
  }),
  response: pageOf(PatronEntry),
})

export const entryRoute = defineRoute({
  method: 'GET',
  path: '/entries/:id',
  summary: 'One entry, with its edit trail',
  access: 'guard',
  params: ById,
  response: PatronEntry.extend({ corrections: z.array(Correction) }),
})
