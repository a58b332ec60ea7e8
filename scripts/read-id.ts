import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { readCode, readingOf } from '@venue-door/id-reader'
import { utcDate } from '@venue-door/rules'
import { Command } from 'commander'
import { openNodeReader } from './node-reader'

const { args: files } = new Command('npm run -s read-id --')
  .description('Prints a JSON line of the fields in each file, with null for what is unread.')
  .argument('<files...>', "photos of IDs, or .txt files that hold a code's text")
  .parse()

const isText = (file: string): boolean => /\.txt$/i.test(file)
const options = { today: utcDate(Date.now()) }
const readImage = files.every(isText) ? undefined : await openNodeReader()

for (const file of files) {
  const startedMs = performance.now()
  let { fields } = readingOf('print')
  try {
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file))
    const reading = isText(file) ? readCode(bytes.toString(), options) : (await readImage?.(bytes, options))?.reading
    fields = reading?.fields ?? fields
  } catch (error) {
    console.error(`${file}: ${error instanceof Error ? error.message : error}`)
    process.exitCode = 1
  }
  console.log(JSON.stringify({ file, ...fields, ms: Math.round(performance.now() - startedMs) }))
}
