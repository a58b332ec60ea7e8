import { askSupervisorRoute } from '@venue-door/protocol/routes/attendance'
import type { FaceMatcher } from '../../faces/face-matcher'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { updateGuard } from '../accounts/guards'
import { writeVenue } from '../venue/write-venue'
import { confirmAttempt, scoreFrame, startAttempt } from './attempts'
import { enrolPhoto, faceConsent } from './enrolment'

const askSupervisor = route(askSupervisorRoute, ({ context, caller: { venueId, guardId, deviceId }, body }) =>
  writeVenue(context, venueId, async (write) => {
    await updateGuard(write, guardId, { ...body, askedSupervisorAt: write.now, askedDeviceId: deviceId })
    return {}
  }),
)

export function attendance(matcher: FaceMatcher): Feature {
  return {
    routes: [faceConsent, enrolPhoto(matcher), startAttempt, scoreFrame(matcher), confirmAttempt, askSupervisor],
    close: () => matcher.close(),
  }
}
