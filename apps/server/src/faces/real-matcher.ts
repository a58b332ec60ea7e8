import { Refusal } from '@venue-door/protocol'
import type { FaceMatcher, FaceReading, FaceTrack } from './face-matcher'
import { FaceThread } from './face-thread'
import { decodeFrame } from './frame'
import { score } from './score'

/** Ten guards with a frame each, and room to spare. A longer queue would only answer about stale frames. */
export const MOST_QUEUED_FRAMES = 24

export function createRealMatcher(): FaceMatcher {
  const thread = new FaceThread()
  let queueEnd: Promise<unknown> = Promise.resolve()
  let queued = 0
  let isClosed = false

  // Decoding waits its turn too, so only one image is ever held as pixels.
  async function readNow(image: Uint8Array, track: FaceTrack | null): Promise<FaceReading> {
    if (isClosed) throw new Refusal('busy', 'The server is stopping')
    return thread.run({ frame: await decodeFrame(image), track })
  }

  return {
    async read(image, track = null) {
      if (queued >= MOST_QUEUED_FRAMES) throw new Refusal('busy', 'Too many faces are being checked. Try again')
      queued++
      const reading = queueEnd.then(() => readNow(image, track)).finally(() => queued--)
      queueEnd = reading.catch(() => undefined)
      return reading
    },
    score,
    async close() {
      isClosed = true
      await queueEnd
      await thread.stop()
    },
  }
}
