import {
  confirmAttemptRoute,
  enrolPhotoRoute,
  faceConsentRoute,
  scoreFrameRoute,
  startAttemptRoute,
} from '@venue-door/protocol/routes/attendance'
import { instantAfter } from '../src/context'
import type { TestCaller } from './caller'
import type { TestServer } from './harness'

export async function enrol(guard: TestCaller, photos: Buffer[]) {
  await guard.call(faceConsentRoute, { body: { consent: 'given' } })
  const results = []
  for (const body of photos) results.push(await guard.call(enrolPhotoRoute, { body }))
  return results
}

export async function startAttempt(server: TestServer, guard: TestCaller) {
  const params = await guard.call(startAttemptRoute)
  return {
    params,
    /** Moves the server's clock on first. */
    show(body: Buffer, afterMs = 0) {
      if (afterMs) server.setTime(instantAfter(server.context.now(), afterMs))
      return guard.call(scoreFrameRoute, { params, body })
    },
    confirm: (body: Buffer, query = {}) => guard.call(confirmAttemptRoute, { params, body, query }),
  }
}
