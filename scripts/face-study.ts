/** Measures what face-scores does not: frames of a running attempt, dim light, head turns and errors by group. */
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parse } from 'csv-parse/sync'
import sharp from 'sharp'
import type { FaceReading, FaceVector } from '../apps/server/src/faces/face-matcher'
import { createRealMatcher } from '../apps/server/src/faces/real-matcher'
import { type Identity, identitiesIn } from './face-folders'

const LFW_PEOPLE = 25
const dir = process.argv[2] ?? '.'
const matcher = createRealMatcher()
const counts: Record<string, { yes: number; of: number }> = {}

function count(name: string, isYes: boolean): void {
  const { yes, of } = counts[name] ?? { yes: 0, of: 0 }
  counts[name] = { yes: yes + Number(isYes), of: of + 1 }
}

const photo = (path: string): Buffer => readFileSync(join(dir, path))
const people = (prefix: string): Identity[] => identitiesIn(dir).filter(({ name }) => name.startsWith(prefix))
const passes = ({ vector }: FaceReading, references: FaceVector[]): boolean =>
  vector !== null && matcher.score(vector, references) >= 80
/** As a frame inside an attempt, where the face has to be found anew. */
const inAttempt = (image: Buffer): Promise<FaceReading> => matcher.read(image, {})

async function enrol({ references }: Identity): Promise<FaceVector[]> {
  const readings = await Promise.all(references.map((path) => matcher.read(photo(path))))
  return readings.flatMap(({ vector }) => (vector ? [vector] : []))
}

/** A quarter of the brightness, with a sensor's noise of up to 4 levels. */
async function dimmed(image: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true })
  const pixels = Uint8ClampedArray.from(data, (value) => value / 4 + (Math.random() - 0.5) * 8)
  return sharp(pixels, { raw: info }).jpeg({ quality: 80 }).toBuffer()
}

for (const person of people('lfw-').slice(0, LFW_PEOPLE)) {
  const references = await enrol(person)
  for (const image of person.probes.map(photo)) {
    const first = await matcher.read(image)
    count('lfw: first frame passes', passes(first, references))
    count('lfw: tracked frame passes', passes(await matcher.read(image, first.track), references))
    const dim = await inAttempt(await dimmed(image))
    count('lfw: dim frame passes', passes(dim, references))
    count('lfw: dim frame is too dark', dim.problem === 'too_dark')
  }
}

const groups: Record<string, string>[] = parse(photo('groups.csv'), { columns: true })
const london = []
for (const person of people('london-')) {
  const { gender, ethnicity } = groups.find(({ identity }) => identity === person.name) ?? {}
  const probes = await Promise.all(person.probes.map((path) => inAttempt(photo(path))))
  london.push({ gender, ethnicity, probes, references: await enrol(person) })
  for (const [index, path] of person.probes.entries()) {
    count(`head turn: ${path.endsWith('/4.jpg') ? 'frontal' : 'turned'}`, probes[index]?.isHeadTurn === true)
  }
  // A flat photo swung by 45 degrees, then also leant, as a distant camera sees it.
  for (const lean of [0, 0.25]) {
    const tilted = sharp(photo(`${person.name}/4.jpg`)).affine([Math.SQRT1_2, lean, 0, 1])
    const { isHeadTurn, vector } = await inAttempt(await tilted.jpeg().toBuffer())
    if (vector) count('head turn: tilted photo', isHeadTurn)
  }
}
for (const person of london) {
  for (const other of london.filter((one) => one.gender === person.gender && one.ethnicity === person.ethnicity)) {
    for (const probe of person.probes) {
      const kind = other === person ? 'genuine' : 'impostor'
      count(`${person.ethnicity}: ${kind} passes`, passes(probe, other.references))
    }
  }
}
console.table(counts)
await matcher.close()
