import { Readable } from 'node:stream'
import { MESSAGES, Refusal } from '@venue-door/protocol'
import {
  downloadExportRoute,
  ExportRequest,
  exportLinkRoute,
  MAX_EXPORT_NIGHTS,
} from '@venue-door/protocol/routes/exports'
import { addDays, formatNight } from '@venue-door/rules'
import { toCsv } from '../../documents/csv'
import type { Document } from '../../documents/document'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { signLink } from '../../http/signed-links'
import { readGuard } from '../accounts/guards'
import { recordAudit } from '../audit/record-audit'
import { importableBans, printableBans } from './ban-lists'
import { personExport } from './person'
import { policeExport } from './police'
import { privacyNotice } from './privacy-notice'
import { type Nights, REGISTERS } from './registers'
import { type ExportScope, exportScope } from './scope'

const PACK = ['guards', 'incidents', 'refusals', 'inspections', 'head-counts'] as const
const CONTENT_TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8' }

const formatOf = ({ kind }: ExportRequest): 'pdf' | 'csv' => (kind.endsWith('pdf') ? 'pdf' : 'csv')

function fileNameOf(request: ExportRequest): string {
  const subject = 'register' in request ? request.register : request.kind.slice(0, -4)
  return `${subject}${'from' in request ? `-${request.from}-to-${request.to}` : ''}.${formatOf(request)}`
}

function inspectorsPack(scope: ExportScope, nights: Nights): Document {
  const notes = [
    `The nights from ${formatNight(nights.from)} to ${formatNight(nights.to)}. A night runs from 06:00 to 06:00. The venue's capacity is set at ${scope.venue.capacity}.`,
  ]
  return {
    title: "Inspector's pack",
    subtitle: scope.subtitle,
    notes,
    tables: PACK.map((name) => REGISTERS[name](scope, nights)),
  }
}

async function contentOf(scope: ExportScope, request: ExportRequest): Promise<AsyncIterable<string | Buffer>> {
  // PDFKit is large, and many nights pass with no export.
  const pdf = async (document: Document): Promise<AsyncIterable<Buffer>> =>
    (await import('../../documents/pdf')).toPdf(document)
  switch (request.kind) {
    case 'register-csv':
      return toCsv(REGISTERS[request.register](scope, request))
    case 'bans-csv':
      return toCsv(importableBans(scope))
    case 'pack-pdf':
      return pdf(inspectorsPack(scope, request))
    case 'bans-pdf':
      return pdf(printableBans(scope))
    case 'privacy-notice-pdf':
      return pdf(privacyNotice(scope))
    case 'police-pdf':
      return pdf(await policeExport(scope, request.requestId))
    case 'person-pdf':
      return pdf(await personExport(scope, request.personRef))
  }
}

const link = route(exportLinkRoute, async ({ context, caller: { guardId }, body }) => {
  if ('from' in body && body.to < body.from) throw new Refusal('invalid', 'The last night is before the first', 'to')
  if ('from' in body && body.to >= addDays(body.from, MAX_EXPORT_NIGHTS)) {
    throw new Refusal('too_large', `Export at most ${MAX_EXPORT_NIGHTS} nights at a time`, 'to')
  }
  return { url: await signLink(context, downloadExportRoute, { ...body, guardId }), fileName: fileNameOf(body) }
})

const download = route(downloadExportRoute, async ({ context, caller: { guardId = '', ...claims } }) => {
  const { venueId, active, role } = await readGuard(context.db, guardId)
  if (!active || role !== 'supervisor') throw new Refusal('forbidden', MESSAGES.forbidden)
  const request = ExportRequest.parse(claims)
  const scope = await exportScope(context, venueId)
  const content = await contentOf(scope, request)
  await recordAudit(scope, { guardId, action: 'export.download', details: request })
  const body = Readable.from(content, { objectMode: false })
  return { contentType: CONTENT_TYPES[formatOf(request)], fileName: fileNameOf(request), body }
})

export const exportFiles: Feature = { routes: [link, download] }
