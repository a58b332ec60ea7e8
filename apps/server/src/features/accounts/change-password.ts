import { Refusal } from '@venue-door/protocol'
import { changePasswordRoute } from '@venue-door/protocol/routes/auth'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { writeVenue } from '../venue/write-venue'
import { emailOf, readGuard } from './guards'
import { hashPassword, setPasswordHash } from './passwords'
import { checkPassword, startSession } from './sessions'

export const changePassword = route(changePasswordRoute, async ({ context, caller, body, address }) => {
  const { guardId, venueId, deviceId } = caller
  const guard = await readGuard(context.db, guardId)
  const email = await emailOf(context.db, guard)
  await checkPassword(context, { email, password: body.currentPassword, address }).catch((error: unknown) => {
    const isWrong = error instanceof Refusal && error.code === 'wrong_credentials'
    throw isWrong ? new Refusal('invalid', 'That is not your password', 'currentPassword') : error
  })
  const passwordHash = await hashPassword(body.password)
  return writeVenue(context, venueId, async (write) => {
    await setPasswordHash(write.db, guard.accountId, passwordHash)
    await recordAudit(write, { guardId, action: 'guard.change_password' })
    return startSession(context, guardId, deviceId, write.db)
  })
})
