import { LIMITS } from '@venue-door/protocol'
import { NewPin, PIN_LENGTH, TAKEOVER_DAYS } from '@venue-door/protocol/routes/takeover'
import { counted } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import { z } from 'zod'
import { useGo } from '../../navigation/routes'
import { toasts } from '../../platform/toasts'
import { useClient, useClientState, useIsSupervisor, useMe, useView } from '../../session/client'
import { Row, Section } from '../../ui/controls'
import { ConfirmDialog } from '../../ui/dialog'
import { Facts } from '../../ui/facts'
import { Prompt } from '../../ui/prompt'
import { Rows, Screen, Scroll } from '../../ui/screen'
import { TypedNumber } from '../../ui/typed'
import { BackupsRow } from './backups-screen'
import { SignOutButton } from './sign-out-button'

const HEAD_COUNT_HINT = 'Enter the number of people inside'
const HeadCount = TypedNumber.pipe(z.int(HEAD_COUNT_HINT).min(0, HEAD_COUNT_HINT).max(LIMITS.capacity, HEAD_COUNT_HINT))

export function SettingsScreen(): ReactNode {
  const client = useClient()
  const go = useGo()
  const me = useMe()
  const { venue } = useView()
  const isSupervisor = useIsSupervisor()
  const hasPin = useClientState(({ session }) => session.status === 'signed-in' && session.hasPin)
  const [asking, setAsking] = useState<'pin' | 'count' | 'reset' | null>(null)
  const onClose = (): void => setAsking(null)
  const setOccupancy = (setTo: number): Promise<void> =>
    client.submit({ localId: client.newId(), type: 'counter.set', data: { setTo } })
  const facts = {
    Venue: `${venue.name}, ${venue.state}`,
    'Time zone': venue.timeZone,
    'Minimum age': String(venue.minAge),
    Capacity: String(venue.capacity),
    'Photos kept': counted(venue.photoRetentionDays, 'day'),
    'Details kept': venue.detailsRetentionDays ? counted(venue.detailsRetentionDays, 'day') : 'With no end',
  }
  return (
    <Screen title="Settings">
      <Scroll>
        <Facts facts={facts} />
        {isSupervisor && (
          <Rows>
            <Row title="Change venue settings" onPress={() => go.to('Venue settings')} />
            <Row
              title="Head count"
              detail={`${venue.occupancy} inside by the counter`}
              onPress={() => setAsking('count')}
            />
            <Row title="Reset occupancy" onPress={() => setAsking('reset')} />
            <Row title="Phones" onPress={() => go.to('Phones')} />
            <BackupsRow />
            <Row title="Audit log" onPress={() => go.to('Audit log')} />
          </Rows>
        )}
        <Section title={me.displayName} />
        <Rows>
          <Row
            title={hasPin ? 'Change PIN' : 'Set a PIN'}
            detail="To take over this phone, even offline"
            onPress={() => setAsking('pin')}
          />
          <Row title="Change password" onPress={() => go.to('Change password')} />
          <Row title="Diagnostics" onPress={() => go.to('Diagnostics')} />
        </Rows>
        <SignOutButton />
      </Scroll>
      {asking === 'pin' && (
        <Prompt
          title="Your PIN on this phone"
          detail={`It works for ${TAKEOVER_DAYS} days after each sign-in with your password.`}
          label={`New PIN, ${PIN_LENGTH} digits`}
          inputMode="numeric"
          secureTextEntry
          schema={NewPin}
          submitLabel="Save PIN"
          onSubmit={(pin) => client.setPin(pin).then(() => toasts.show('PIN saved'))}
          onClose={onClose}
        />
      )}
      {asking === 'count' && (
        <Prompt
          title="Head count"
          label="People inside"
          inputMode="numeric"
          schema={HeadCount}
          submitLabel="Set occupancy"
          onSubmit={setOccupancy}
          onClose={onClose}
        />
      )}
      {asking === 'reset' && (
        <ConfirmDialog
          title="Reset occupancy?"
          detail="Every door will show 0 inside. It also resets by itself at 06:00."
          action="Reset to 0"
          onConfirm={() => setOccupancy(0)}
          onClose={onClose}
        />
      )}
    </Screen>
  )
}
