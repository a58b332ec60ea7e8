import type { Guard } from '@venue-door/protocol'
import {
  changeGuardRoute,
  type PasswordCode,
  passwordCodeRoute,
  resetFaceRoute,
} from '@venue-door/protocol/routes/roster'
import { declineRequestRoute } from '@venue-door/protocol/routes/shifts'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { useClient } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { ConfirmButton, Dialog, DialogButton } from '../../ui/dialog'
import { layout } from '../../ui/theme'
import { ConfirmShiftDialog } from '../shifts/confirm-shift-dialog'
import { CodeCard } from './code-card'

/** What a supervisor can do about one guard. */
export function GuardActions({ guard }: { guard: Guard }): ReactNode {
  const client = useClient()
  const go = useGo()
  const [code, setCode] = useState<PasswordCode | null>(null)
  const { run, isBusy, error } = useAction()
  const { id, displayName, active, onDuty, askedSupervisorAt } = guard
  const params = { id }
  const setActive = (isActive: boolean): Promise<Guard> =>
    client.call(changeGuardRoute, { params, body: { active: isActive } })
  return (
    <>
      <View style={layout.wrap}>
        {(askedSupervisorAt || onDuty) && (
          <DialogButton
            label={askedSupervisorAt ? `Confirm clock-${onDuty ? 'off' : 'on'}` : 'Enter clock-off'}
            tone={askedSupervisorAt ? 'sign' : 'plain'}
          >
            {(close) => <ConfirmShiftDialog guard={guard} onClose={close} />}
          </DialogButton>
        )}
        {askedSupervisorAt && (
          <Button
            label="Decline"
            disabled={isBusy}
            onPress={() => run(() => client.call(declineRequestRoute, { params }))}
          />
        )}
        <Button label="Edit" onPress={() => go.to('Guard form', { id })} />
        {active && (
          <Button
            label="Password code"
            disabled={isBusy}
            onPress={() => run(() => client.call(passwordCodeRoute, { params }).then(setCode))}
          />
        )}
        {guard.faceConsent && (
          <ConfirmButton
            label="Reset face"
            title="Reset face enrolment?"
            detail={`The reference photos are removed, and ${displayName} is asked for consent and new ones.`}
            action="Reset enrolment"
            onConfirm={() => client.call(resetFaceRoute, { params })}
          />
        )}
        {active ? (
          <ConfirmButton
            label="Disable"
            title={`Disable ${displayName}?`}
            detail="They are signed out everywhere, and their reference face is removed. Their unsent records still arrive, for review."
            action="Disable guard"
            onConfirm={() => setActive(false)}
          />
        ) : (
          <Button label="Enable" disabled={isBusy} onPress={() => run(() => setActive(true))} />
        )}
      </View>
      <Banner tone="stop">{error}</Banner>
      {code && (
        <Dialog title="Password code" closeLabel="Done" onClose={() => setCode(null)}>
          <CodeCard {...code} />
        </Dialog>
      )}
    </>
  )
}
