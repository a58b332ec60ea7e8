import { commonAngle, findBlobs, lineAround } from './blobs'
import type { RunModel } from './models'
import { type Picture, stretchContrast } from './picture'
import { boundsAlong, enclose, type Region, rotate } from './region'

/** The detector's input sizes are multiples of this. */
const GRID = 32
/** The range of the detector's input, near enough the same for each colour. */
const INPUT_REACH = 2.2

export interface Detection {
  lines: Region[]
  /** The direction of the text, or its opposite. */
  angle: number
  /** The photo's pixels for each of the detector's. */
  scale: number
}

/** Scores the upper and lower halves apart, each with some of the other, so that two cores can share the work. */
async function scoreInHalves(run: RunModel, planes: Float32Array, width: number, height: number) {
  const rows = Math.min(height, Math.ceil((height / 2 + GRID / 2) / GRID) * GRID)
  const [upper, lower] = await Promise.all(
    [0, height - rows].map((top) => {
      const data = new Float32Array(3 * rows * width)
      for (let plane = 0; plane < 3; plane++) {
        const from = (plane * height + top) * width
        data.set(planes.subarray(from, from + rows * width), plane * rows * width)
      }
      return run({ data, dims: [1, 3, rows, width] })
    }),
  )
  const half = (height / 2) * width
  const scores = new Float32Array(2 * half)
  scores.set(upper?.data.subarray(0, half) ?? [])
  scores.set(lower?.data.subarray(-half) ?? [], half)
  return scores
}

/** Pieces of one line that overlap would each read the letter that they share. */
function joinPieces(pieces: readonly Region[], angle: number): Region[] {
  const lines: Region[] = []
  for (const piece of [...pieces].sort((a, b) => boundsAlong(a, angle).x - boundsAlong(b, angle).x)) {
    const next = boundsAlong(piece, angle)
    const index = lines.findIndex((line) => {
      const { x, y, width, height } = boundsAlong(line, angle)
      const offLevel = Math.max(Math.abs(y - next.y), Math.abs(y + height - next.y - next.height))
      return offLevel < 0.3 * Math.max(height, next.height) && next.x < x + width
    })
    const line = lines[index]
    if (line) lines[index] = enclose([line, piece], angle, 0)
    else lines.push(piece)
  }
  return lines
}

/** The lines of text in a part of the picture, looked for at about `pixels` pixels. */
export async function detectLines(run: RunModel, picture: Picture, part: Region, pixels: number): Promise<Detection> {
  const roughScale = Math.sqrt((part.width * part.height) / pixels)
  const cells = (length: number) => Math.max(1, Math.min(40, Math.round(length / roughScale / GRID)))
  const [width, height] = [cells(part.width) * GRID, cells(part.height) * GRID]
  const scale = Math.max(part.width / width, part.height / height)
  const view = { ...part, width: width * scale, height: height * scale }
  const planes = stretchContrast(picture.sample(view, width, height), INPUT_REACH)
  const blobs = findBlobs(await scoreInHalves(run, planes, width, height), width)
  const angle = commonAngle(blobs)
  const lines = blobs.flatMap((blob) => {
    const line = lineAround(blob, angle)
    if (!line) return []
    const offset = rotate((line.x - width / 2) * scale, (line.y - height / 2) * scale, view.angle)
    const size = { width: line.width * scale, height: line.height * scale }
    return { x: view.x + offset.x, y: view.y + offset.y, ...size, angle: view.angle + line.angle }
  })
  return { lines: joinPieces(lines, view.angle + angle), angle: view.angle + angle, scale }
}
