/** For looking at expo-file-system's own in-memory stand-in, which jest-expo supplies. */
import { Directory, File } from 'expo-file-system'

export const APP_HOME = 'file:///mock/'

export function putFile(path: string, text = 'a photo'): string {
  const file = new File(APP_HOME + path)
  file.create({ intermediates: true, overwrite: true })
  file.write(text)
  return file.uri
}

/** Every file that the app holds, as sorted paths from its home. */
export function filesLeft(
  folders = ['cache', 'document', 'tmp'].map((name) => new Directory(APP_HOME + name)),
): string[] {
  return folders
    .flatMap((folder) => (folder.exists ? folder.list() : []))
    .flatMap((entry) => (entry instanceof Directory ? filesLeft([entry]) : [entry.uri.slice(APP_HOME.length)]))
    .sort()
}
