import { readdir, readFile } from 'node:fs/promises'

function whenMissing<Value>(value: Value): (error: NodeJS.ErrnoException) => Value {
  return (error) => {
    if (error.code === 'ENOENT') return value
    throw error
  }
}

export function readTextIfPresent(path: string): Promise<string | null> {
  return readFile(path, 'utf8').catch(whenMissing(null))
}

export function listIfPresent(folder: string): Promise<string[]> {
  return readdir(folder).catch(whenMissing([]))
}
