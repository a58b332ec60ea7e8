import { copyFile, mkdir } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { BOLD, fontFile, OTHER_SCRIPTS, REGULAR } from '../../apps/server/src/documents/fonts'

/** The packages hold every weight, ten times what the PDFs use, so only these files ship. */
export async function copyFonts(serverDir: string): Promise<void> {
  await mkdir(join(serverDir, 'fonts'), { recursive: true })
  for (const font of [REGULAR, BOLD, ...OTHER_SCRIPTS])
    await copyFile(fontFile(font), join(serverDir, 'fonts', basename(font.source)))
}
