import { describeShiftCheck, type ShiftEvent } from '@venue-door/protocol'
import { correctShiftEventRoute, shiftEventRoute } from '@venue-door/protocol/routes/shifts'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import type { Routes } from '../../navigation/routes'
import { guardName, useClient, useIsSupervisor, useView } from '../../session/client'
import { useRemote } from '../../session/use-remote'
import { DialogButton } from '../../ui/dialog'
import { Facts, Trail } from '../../ui/facts'
import { FormField, MomentField } from '../../ui/fields'
import { FormDialog, useTypedForm } from '../../ui/form'
import { Gallery } from '../../ui/gallery'
import { LoadStatus, Screen, Scroll, SHARE_ROW } from '../../ui/screen'
import { instantAsTyped, typedInstant } from '../../ui/typed'
import { describeLicence } from './shift-rows'

function CorrectDialog({ event: { id, at, numberWorn }, onClose }: { event: ShiftEvent; onClose(): void }): ReactNode {
  const client = useClient()
  const { calendar } = useView()
  const form = useTypedForm(correctShiftEventRoute.body.extend({ at: typedInstant(calendar) }), {
    at: instantAsTyped(calendar, at),
    numberWorn,
    reason: '',
  })
  // The field shows no seconds, so sending it back untouched would move the time.
  const isRetimed = Boolean(form.formState.dirtyFields.at)
  return (
    <FormDialog
      title="Correct this event"
      form={form}
      submitLabel="Save correction"
      onSubmit={(body) =>
        client.call(correctShiftEventRoute, { params: { id }, body: { ...body, at: isRetimed ? body.at : undefined } })
      }
      onClose={onClose}
    >
      <MomentField control={form.control} name="at" label="Real" />
      <FormField control={form.control} name="numberWorn" label="Number worn" />
      <FormField control={form.control} name="reason" label="Why it is being corrected" />
    </FormDialog>
  )
}

export function ShiftEventScreen({ id }: Routes['Shift event']): ReactNode {
  const view = useView()
  const isSupervisor = useIsSupervisor()
  const remote = useRemote(shiftEventRoute, { params: { id } })
  const event = remote.data
  const nameOf = (guardId: string): string => guardName(view, guardId)
  const actions = event && isSupervisor && (
    <DialogButton label="Correct" style={SHARE_ROW}>
      {(close) => <CorrectDialog event={event} onClose={close} />}
    </DialogButton>
  )
  return (
    <Screen title={event ? `Clocked ${event.type}` : 'Shift'} actions={actions}>
      <LoadStatus of={remote} />
      {event && (
        <Scroll>
          <Gallery photos={{ Selfie: event.selfiePath }} />
          <Facts
            facts={{
              Guard: nameOf(event.guardId),
              Time: formatInstant(view.calendar, event.at),
              Check: describeShiftCheck(event, nameOf),
              Register: describeLicence(event),
            }}
          />
          <Trail corrections={event.corrections} />
        </Scroll>
      )}
    </Screen>
  )
}
