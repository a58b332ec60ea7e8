import { ErrorBody } from '@venue-door/protocol'
import { chooseFile, chooseImage } from './choose.web'
import type { Files } from './types'

const SAVED_WITHIN_MS = 60_000

function cutShort(): never {
  throw new Error('The download was cut short, so nothing was saved. Try again.')
}

export const files: Files = {
  choosePhoto: () => chooseImage(),
  async chooseFile() {
    const file = await chooseFile({ accept: '.csv,.tsv,.txt,.xlsx' })
    return file && { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
  },
  async download(url, fileName, onProgress) {
    const response = await fetch(url).catch(cutShort)
    if (!response.ok) throw new Error(ErrorBody.parse(await response.json().catch(cutShort)).message)
    let byteCount = 0
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, out) {
        byteCount += chunk.length
        onProgress(byteCount)
        out.enqueue(chunk)
      },
    })
    const blob = await new Response(response.body?.pipeThrough(counter), response).blob().catch(cutShort)
    const href = URL.createObjectURL(blob)
    Object.assign(document.createElement('a'), { href, download: fileName }).click()
    setTimeout(() => URL.revokeObjectURL(href), SAVED_WITHIN_MS)
  },
}
