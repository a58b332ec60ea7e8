import { readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'

/** Paths are relative to the folder of identities. */
export interface Identity {
  name: string
  references: string[]
  probes: string[]
}

const REFERENCES = ['1.jpg', '2.jpg', '3.jpg']

export function identitiesIn(dir: string): Identity[] {
  const names = readdirSync(dir).filter((name) => statSync(join(dir, name)).isDirectory())
  return names.sort().map((name) => {
    const files = readdirSync(join(dir, name)).filter((file) => /\.(jpe?g|png|webp)$/i.test(file))
    const paths = (isReference: boolean): string[] =>
      files.filter((file) => REFERENCES.includes(file) === isReference).map((file) => `${name}/${file}`)
    return { name, references: paths(true), probes: paths(false) }
  })
}
