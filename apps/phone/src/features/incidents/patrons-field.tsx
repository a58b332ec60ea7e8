import { entryName, type Incident, LIMITS } from '@venue-door/protocol'
import { localTime } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { useView } from '../../session/client'
import { Button, Row } from '../../ui/controls'
import { Dialog, DialogButton } from '../../ui/dialog'
import { Field, type InForm, Labelled, useFormField } from '../../ui/fields'
import { StoredPhoto } from '../../ui/photo'
import { Text } from '../../ui/text'
import { useHeldEntries } from '../entry-log/use-entries'

type Patron = Incident['patrons'][number]

const PATRONS_SHOWN = 20
const keyOf = ({ entryId, fullName }: Patron): string => entryId ?? fullName

function PatronDialog({ onPick, onClose }: { onPick(patron: Patron): void; onClose(): void }): ReactNode {
  const { night, calendar } = useView()
  const [typed, setTyped] = useState('')
  const entries = useHeldEntries(night, typed)
  function pick(patron: Patron): void {
    onPick(patron)
    onClose()
  }
  return (
    <Dialog title="Who was involved?" onClose={onClose}>
      <Field
        label="Search tonight's entries, or describe them"
        maxLength={LIMITS.nameLength}
        value={typed}
        onChangeText={setTyped}
      />
      <View>
        {entries.slice(0, PATRONS_SHOWN).map((entry) => (
          <Row
            key={entry.id}
            lead={<StoredPhoto path={entry.facePhotoPath} label="Face" style={{ width: 56, height: 56 }} />}
            title={entryName(entry)}
            detail={localTime(calendar, entry.at)}
            onPress={() => pick({ entryId: entry.id, fullName: entryName(entry) })}
          />
        ))}
      </View>
      {entries.length > PATRONS_SHOWN && (
        <Text kind="quiet">Search to find the others, or use Faces in the Entry Log.</Text>
      )}
      {typed.trim() !== '' && (
        <Button label={`Add "${typed.trim()}"`} onPress={() => pick({ entryId: null, fullName: typed.trim() })} />
      )}
    </Dialog>
  )
}

export function PatronsField<Values extends FieldValues, Parsed>(field: InForm<Values, Parsed>): ReactNode {
  const { value, onChange, error } = useFormField(field)
  const patrons: Patron[] = value
  const without = (patron: Patron): Patron[] => patrons.filter((other) => keyOf(other) !== keyOf(patron))
  return (
    <Labelled label={field.label} error={error}>
      {patrons.map((patron) => (
        <Row
          key={keyOf(patron)}
          title={patron.fullName}
          end={<Button label="Remove" onPress={() => onChange(without(patron))} />}
        />
      ))}
      <DialogButton label="Add a patron" disabled={patrons.length >= LIMITS.peoplePerIncident}>
        {(close) => <PatronDialog onPick={(patron) => onChange([...without(patron), patron])} onClose={close} />}
      </DialogButton>
    </Labelled>
  )
}
