import { type ExportRequest, exportLinkRoute } from '@venue-door/protocol/routes/exports'
import { parse } from 'csv-parse/sync'
import { extractText } from 'unpdf'
import type { TestCaller } from './caller'
import type { TestServer } from './harness'

export async function exported({ app }: TestServer, supervisor: TestCaller, body: ExportRequest): Promise<Buffer> {
  const reply = await app.inject((await supervisor.call(exportLinkRoute, { body })).url)
  if (reply.statusCode !== 200) throw new Error(reply.json().message)
  return reply.rawPayload
}

export const csvRows = (file: Buffer): Record<string, string>[] => parse(file, { columns: true, bom: true })

/** Without spaces, which a PDF holds only as gaps. */
export async function pdfText(file: Buffer): Promise<string> {
  return (await extractText(new Uint8Array(file), { mergePages: true })).text.replace(/\s/g, '')
}

export const squeezed = (words: string): string => words.replace(/\s/g, '')
export const imageCount = (pdf: Buffer): number => pdf.toString('latin1').split('/Subtype /Image').length - 1
