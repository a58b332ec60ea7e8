import { askSupervisorRoute } from '@venue-door/protocol/routes/attendance'
import { LONGEST_LIKELY_SHIFT_MS } from '@venue-door/protocol/routes/shifts'
import { HOUR_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../../context'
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

/** Confirming an old request would backdate a shift by days. */
async function lapseRequests(context: Context): Promise<void> {
  const before = instantAfter(context.now(), -LONGEST_LIKELY_SHIFT_MS)
  const lapsed = await context.db
    .selectFrom('guards')
    .select(['id', 'venueId'])
    .where('askedSupervisorAt', '<', before)
    .execute()
  for (const { id, venueId } of lapsed)
    await writeVenue(context, venueId, (write) => updateGuard(write, id, { askedSupervisorAt: null }))
}

export function attendance(matcher: FaceMatcher): Feature {
  return {
    routes: [faceConsent, enrolPhoto(matcher), startAttempt, scoreFrame(matcher), confirmAttempt, askSupervisor],
    jobs: [{ name: 'attendance.lapse-requests', everyMs: HOUR_MS, run: lapseRequests }],
    close: () => matcher.close(),
  }
}
