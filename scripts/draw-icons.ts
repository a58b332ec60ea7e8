/** Draws the app's PNG icons from icon.svg. They are committed, so run `npm run icons` when it changes. */
import { readFileSync } from 'node:fs'
import sharp, { type Sharp } from 'sharp'

const APP_DIR = 'apps/phone'
const svg = readFileSync(`${APP_DIR}/public/icon.svg`, 'utf8')

function draw(source: string, pixels: number): Sharp {
  return sharp(Buffer.from(source.replace('<svg ', `<svg width="${pixels}" height="${pixels}" `)))
}

// Android lays this over the ground's colour, and may crop it to a circle three fifths as wide.
const signAlone = svg.replace(/<path fill="#[^>]*>/, '').replace('viewBox="0 0 64 64"', 'viewBox="-24 -24 112 112"')
await draw(signAlone, 1_024).toFile(`${APP_DIR}/assets/adaptive-icon.png`)

const SQUARES = {
  'assets/icon.png': 1_024,
  'public/icon-192.png': 192,
  'public/icon-512.png': 512,
  'public/apple-touch-icon.png': 180,
}
// Apple refuses an icon with an alpha channel.
for (const [file, pixels] of Object.entries(SQUARES)) await draw(svg, pixels).removeAlpha().toFile(`${APP_DIR}/${file}`)
