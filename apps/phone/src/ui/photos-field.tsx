import { LIMITS } from '@venue-door/protocol'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'
import { files } from '../platform/files'
import { pickPhoto } from '../platform/photo-picker'
import type { PickPhoto } from '../platform/photo-picker/types'
import { useAction } from '../session/use-action'
import { Button } from './controls'
import { type InForm, Labelled, useFormField } from './fields'
import { JpegPhoto } from './photo'
import { SHARE_ROW } from './screen'
import { layout } from './theme'
import { useSteady } from './use-steady'

/** Wrapped, since the form library copies a bare list's bytes one by one. */
export class FormPhoto {
  constructor(readonly jpeg: () => Uint8Array) {}
}

export const Photos = z.array(z.custom<FormPhoto>()).transform((photos) => photos.map((photo) => photo.jpeg()))

export function PhotosField<Values extends FieldValues, Parsed>(field: InForm<Values, Parsed>): ReactNode {
  const { value, onChange, error } = useFormField(field)
  const photos: FormPhoto[] = value
  const action = useAction()
  // A check's own photos may arrive while the picker is open.
  const append = useSteady((photo: FormPhoto) => onChange([...photos, photo].slice(0, LIMITS.photosPerRecord)))
  const add = (pick: PickPhoto): Promise<void> =>
    action.run(async () => {
      const still = await pick()
      if (still === 'refused') throw new Error('The phone would not open that. Allow it in the settings.')
      if (still === 'cancelled') return
      const jpeg = await still.jpeg
      append(new FormPhoto(() => jpeg))
      still.release()
    })
  const mayAdd = photos.length < LIMITS.photosPerRecord && !action.isBusy
  return (
    <Labelled label={field.label} error={action.error ?? error}>
      <View style={layout.wrap}>
        {photos.map((photo, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a photo has no identity but its place.
          <View key={index} style={{ gap: 2, paddingBottom: 6 }}>
            <JpegPhoto jpeg={photo.jpeg()} label={`Photo ${index + 1}`} style={{ minWidth: 104, height: 104 }} />
            <Button label="Remove" onPress={() => onChange(photos.filter((other) => other !== photo))} />
          </View>
        ))}
      </View>
      <View style={layout.wrap}>
        <Button label="Take a photo" disabled={!mayAdd} style={SHARE_ROW} onPress={() => add(pickPhoto)} />
        <Button label="Choose a photo" disabled={!mayAdd} style={SHARE_ROW} onPress={() => add(files.choosePhoto)} />
      </View>
    </Labelled>
  )
}
