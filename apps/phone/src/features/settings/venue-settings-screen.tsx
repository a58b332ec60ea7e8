import type { RouteInput } from '@venue-door/protocol'
import { changeSettingsRoute, previewRetentionRoute } from '@venue-door/protocol/routes/venue'
import { counted } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { useGo } from '../../navigation/routes'
import { useClient, useView } from '../../session/client'
import { Section } from '../../ui/controls'
import { ConfirmDialog } from '../../ui/dialog'
import { ChoiceField } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { type TypedVenue, VenueFields, VenueForm } from './venue-fields'

type Settings = RouteInput<typeof changeSettingsRoute>['body']

const SettingsForm = VenueForm.extend({ requireHeadTurn: z.string().transform((choice) => choice === 'required') })

export function VenueSettingsScreen(): ReactNode {
  const client = useClient()
  const go = useGo()
  const { venue } = useView()
  const [shortening, setShortening] = useState<{ body: Settings; detail: string } | null>(null)
  const form = useTypedForm(SettingsForm, {
    ...venue,
    capacity: String(venue.capacity),
    minAge: String(venue.minAge),
    photoRetentionDays: String(venue.photoRetentionDays),
    detailsRetentionDays: String(venue.detailsRetentionDays ?? ''),
    requireHeadTurn: venue.requireHeadTurn ? 'required' : 'recorded',
  })

  async function submit(body: Settings): Promise<unknown> {
    const isShorter =
      body.photoRetentionDays < venue.photoRetentionDays ||
      (body.detailsRetentionDays ?? Infinity) < (venue.detailsRetentionDays ?? Infinity)
    if (!isShorter) return client.call(changeSettingsRoute, { body })
    const { photoCount, entryCount } = await client.call(previewRetentionRoute, { body }, { changesNothing: true })
    const entries = `${counted(entryCount, 'entry', 'entries')} will lose name, birth date, ID number and ID photo`
    const detail = `Within the hour, ${counted(photoCount, 'photo')} will be removed${body.detailsRetentionDays ? `, and ${entries}` : ''}. This cannot be undone.`
    setShortening({ body, detail })
    return 'stay'
  }
  async function shorten(body: Settings): Promise<void> {
    await client.call(changeSettingsRoute, { body })
    go.guardLeaving(null)
    go.back?.()
  }
  return (
    <FormScreen title="Venue settings" form={form} submitLabel="Save" onSubmit={submit}>
      <VenueFields control={form.control as unknown as Control<TypedVenue>} />
      <Section title="Guards' face check" />
      <ChoiceField
        control={form.control}
        name="requireHeadTurn"
        label="Head turn"
        choices={{ recorded: 'Recorded', required: 'Required' }}
      />
      {shortening && (
        <ConfirmDialog
          title="Keep data for less time?"
          detail={shortening.detail}
          action="Shorten the period"
          onConfirm={() => shorten(shortening.body)}
          onClose={() => setShortening(null)}
        />
      )}
    </FormScreen>
  )
}
