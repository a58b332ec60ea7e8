import { entryName, INCIDENT_LABELS, IncidentData } from '@venue-door/protocol'
import { type ReactNode, useState } from 'react'
import type { Routes } from '../../navigation/routes'
import { useClient, useMe, useView } from '../../session/client'
import { ChoiceField, FormField, MomentField } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { Photos, PhotosField } from '../../ui/photos-field'
import { Text } from '../../ui/text'
import { instantAsTyped, typedPastInstant } from '../../ui/typed'
import { IncidentScreen } from './incident-screen'
import { PatronsField } from './patrons-field'

export function NewIncidentScreen({ entryId }: Routes['New incident']): ReactNode {
  const client = useClient()
  const me = useMe()
  const { calendar, guards, entries, incidents } = useView()
  const [localId] = useState(() => client.newId())
  const form = useTypedForm(
    IncidentData.extend({ happenedAt: typedPastInstant(calendar, client.now), photos: Photos }),
    {
      happenedAt: instantAsTyped(calendar, client.now()),
      patrons: entries
        .filter(({ id }) => id === entryId)
        .map((entry) => ({ entryId: entry.id, fullName: entryName(entry) })),
      ...{ place: '', description: '', actionTaken: '', involvedGuardIds: [], photos: [] },
    },
  )
  const { control } = form
  const others = guards.filter(({ id, active }) => active && id !== me.id)
  // Once saved it shows the record, from which the guard signs off and can go on to a ban request.
  if (incidents.some(({ id }) => id === localId)) return <IncidentScreen id={localId} />
  return (
    <FormScreen
      title="New incident"
      form={form}
      submitLabel="Save incident"
      onSubmit={({ photos, ...data }) =>
        client.submit({ localId, type: 'incident.record', data, photos }).then(() => 'stay')
      }
    >
      <ChoiceField control={control} name="kind" label="Kind" choices={INCIDENT_LABELS} />
      <MomentField control={control} name="happenedAt" label="Incident" />
      <FormField control={control} name="place" label="Place" />
      <PatronsField control={control} name="patrons" label="Patrons" />
      {others.length > 0 && (
        <ChoiceField
          control={control}
          name="involvedGuardIds"
          label="Other guards involved"
          choices={Object.fromEntries(others.map(({ id, displayName }) => [id, displayName]))}
        />
      )}
      <FormField control={control} name="description" label="What happened" multiline />
      <FormField control={control} name="actionTaken" label="Action taken" multiline />
      <PhotosField control={control} name="photos" label="Photos (optional)" />
      <Text kind="quiet">Once saved, an incident can be added to, but never changed or deleted.</Text>
    </FormScreen>
  )
}
