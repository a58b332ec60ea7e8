import { zodResolver } from '@hookform/resolvers/zod'
import type { RouteProp } from '@react-navigation/native'
import { parseTypedDate } from '@venue-door/id-reader'
import { BanDetails, BanKind, LIMITS, REASON_LABELS, text } from '@venue-door/protocol'
import { addMonths, couldEverMatch, formatShortDate, localDate } from '@venue-door/rules'
import { type ReactNode, useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'
import { type Routes, useGo } from '../../navigation/routes'
import { pickPhoto } from '../../platform/photo-picker'
import { useClient, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { ChoiceField, FormField, OptionalDate } from '../../ui/fields'
import { JpegPhoto } from '../../ui/photo'
import { Dialog, Screen, Scroll } from '../../ui/screen'
import { layout } from '../../ui/theme'

const LENGTHS = { 1: '1 month', 3: '3 months', 6: '6 months', 12: '12 months', date: 'Until a date', none: 'No end' }
const BanForm = BanDetails.pick({
  patronName: true,
  reasonCategory: true,
  description: true,
  club: true,
  state: true,
}).extend({
  kind: BanKind,
  patronDob: OptionalDate,
  idNumber: text(LIMITS.idNumberLength),
  length: z.string('Choose a length'),
  lastDay: OptionalDate,
})

export function BanFormScreen({
  route: {
    params: { entry },
  },
}: {
  route: RouteProp<Routes, 'New ban'>
}): ReactNode {
  const client = useClient()
  const go = useGo()
  const { venue, calendar } = useView()
  const { run, error } = useAction()
  const [localId] = useState(() => client.newId())
  const [photos, setPhotos] = useState<Uint8Array[]>([])
  const [isLeaving, setIsLeaving] = useState(false)
  const patron = {
    patronName: entry?.fullName ?? '',
    patronDob: entry?.dob ? formatShortDate(entry.dob) : '',
    idNumber: entry?.idNumber ?? '',
  }
  const { control, handleSubmit, watch, setError, formState } = useForm({
    resolver: zodResolver(BanForm),
    defaultValues: { ...patron, kind: 'ban', description: '', club: venue.name, state: venue.state, lastDay: '' },
  })
  useEffect(() => {
    // The face comes first, since the first photo is the one shown at the door.
    const paths = [entry?.facePhotoPath, entry?.idPhotoPath].flatMap((path) => path ?? [])
    void Promise.all(paths.map((path) => client.loadPhoto(path, 'full').catch(() => null))).then((copies) =>
      setPhotos((added) => [...copies.filter((copy) => copy !== null), ...added]),
    )
  }, [client, entry])

  async function addPhoto(): Promise<void> {
    const still = await pickPhoto()
    if (still === 'refused') throw new Error('The camera is not available. Allow it in the settings.')
    if (still === 'cancelled') return
    setPhotos((added) => [...added, still.jpeg])
    still.release()
  }
  const submit = handleSubmit(({ length, lastDay, ...details }) => {
    const startsAt = localDate(calendar, client.now())
    if (length === 'date' && (!lastDay || lastDay < startsAt))
      return setError('lastDay', { message: 'Type today or a later date' })
    const endsAt = length === 'none' ? null : length === 'date' ? lastDay : addMonths(startsAt, Number(length))
    return run(async () => {
      if (photos.length === 0) throw new Error('Add at least one photo')
      await client.submit({
        localId,
        type: 'ban.raise',
        photos,
        data: { ...details, idNumber: details.idNumber || null, startsAt, endsAt, photoCount: photos.length },
      })
      go.goBack()
    })
  })
  const canMatch = couldEverMatch({ patronDob: parseTypedDate(watch('patronDob')), idNumber: watch('idNumber') })
  return (
    <Screen title="Ban or warning" onBack={() => setIsLeaving(true)}>
      <Scroll>
        <ChoiceField control={control} name="kind" label="Type" choices={{ ban: 'Ban request', warning: 'Warning' }} />
        <FormField control={control} name="patronName" label="Patron's name" />
        <FormField control={control} name="patronDob" label="Date of birth" placeholder="DD/MM/YYYY" />
        <FormField control={control} name="idNumber" label="ID number" autoCapitalize="characters" />
        <Banner>{!canMatch && 'With no ID number or date of birth, this can never match at the door.'}</Banner>
        <View style={[layout.row, { flexWrap: 'wrap' }]}>
          {photos.map((jpeg, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: a photo has no identity but its place.
            <View key={index}>
              <JpegPhoto jpeg={jpeg} label={`Evidence ${index + 1}`} style={{ width: 100, height: 100 }} />
              <Button label="Remove" onPress={() => setPhotos(photos.filter((other) => other !== jpeg))} />
            </View>
          ))}
        </View>
        <Button label="Add a photo" disabled={photos.length >= LIMITS.photosPerRecord} onPress={() => run(addPhoto)} />
        <ChoiceField control={control} name="reasonCategory" label="Reason" choices={REASON_LABELS} />
        <FormField control={control} name="description" label="Description" multiline />
        <FormField control={control} name="club" label="Club" />
        <FormField control={control} name="state" label="State" />
        <ChoiceField control={control} name="length" label="Length" choices={LENGTHS} />
        {watch('length') === 'date' && (
          <FormField control={control} name="lastDay" label="Last day" placeholder="DD/MM/YYYY" />
        )}
        <Banner tone="stop">
          {Object.keys(formState.errors).length > 0 ? 'Check the fields marked above' : error}
        </Banner>
        <Button label="Submit" tone="sign" isDoorSize onPress={submit} />
      </Scroll>
      {isLeaving && (
        <Dialog title="Discard this form?" onClose={() => setIsLeaving(false)}>
          <Button label="Discard" tone="stop" onPress={go.goBack} />
        </Dialog>
      )}
    </Screen>
  )
}
