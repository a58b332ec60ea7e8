/** Enrols 1.jpg to 3.jpg of each subfolder, and prints every other image's one-to-one scores as a JSON line. */
import { existsSync, readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { Refusal } from '@venue-door/protocol'
import { Command } from 'commander'
import type { FaceVector } from '../apps/server/src/faces/face-matcher'
import { createRealMatcher } from '../apps/server/src/faces/real-matcher'
import { identitiesIn } from './face-folders'

const program = new Command('npm run -s face-scores --')
  .argument('<dir>', 'a folder of photos for each identity')
  .parse()
const dir = resolve(process.env.INIT_CWD ?? '.', program.args[0] ?? '')
if (!existsSync(dir)) program.error(`No such folder: ${dir}`)

const matcher = createRealMatcher()

async function vectorOf(path: string): Promise<FaceVector | null> {
  try {
    return (await matcher.read(readFileSync(resolve(dir, path)))).vector
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    console.error(`${path}: ${error.message}`)
    return null
  }
}

const identities = identitiesIn(dir)
const roster: [name: string, references: FaceVector[]][] = []
for (const { name, references } of identities) {
  const vectors = await Promise.all(references.map(vectorOf))
  roster.push([name, vectors.filter((vector) => vector !== null)])
}
for (const probe of identities.flatMap(({ probes }) => probes)) {
  const startedMs = performance.now()
  const vector = await vectorOf(probe)
  const ms = Math.round(performance.now() - startedMs)
  const scores = roster.map(([name, references]) => [name, vector ? matcher.score(vector, references) : 0])
  console.log(JSON.stringify({ probe, scores: Object.fromEntries(scores), ms }))
}
await matcher.close()
