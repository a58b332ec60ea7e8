import type { Guard } from '@venue-door/protocol'
import { LICENCE_WARNING_DAYS } from '@venue-door/protocol/routes/roster'
import { forgotToClockOff } from '@venue-door/protocol/routes/shifts'
import { addDays, formatShortDate } from '@venue-door/rules'

/** What a supervisor should act on. */
export function concernsAbout(guard: Guard, now: string, night: string): string[] {
  const { askedSupervisorAt, onDuty, active, licenceExpiry } = guard
  const concerns: string[] = []
  if (askedSupervisorAt) concerns.push(`Asks you to confirm their clock-${onDuty ? 'off' : 'on'}`)
  else if (forgotToClockOff(guard, now) || (onDuty && !active)) concerns.push('Has not clocked off')
  if (active && licenceExpiry && licenceExpiry <= addDays(night, LICENCE_WARNING_DAYS)) {
    concerns.push(`Licence ${licenceExpiry < night ? 'expired' : 'expires'} ${formatShortDate(licenceExpiry)}`)
  }
  return concerns
}
