import { type FieldName, isPossibleBirthDate, parseTypedDate } from '@venue-door/id-reader'
import { Gender, LIMITS, requiredText } from '@venue-door/protocol'

import X from 'lucide-react-native/icons/x'
import { type ReactNode, type Ref, useImperativeHandle } from 'react'

import { View } from 'react-native'
import { z } from 'zod'
import { Banner, Button } from '../../ui/controls'
import { DateField, FormField, SideBySide } from '../../ui/fields'
import { useTypedForm } from '../../ui/form'
import { StillPhoto } from '../../ui/photo'
import { Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { DATE_HINT, dateAsTyped, OptionalDate } from '../../ui/typed'
import { type Check, type Details, detailsAsRead, disagreementIn } from './check'

/** A doubtful expiry may be a past one, so it cannot be left empty. */
function detailsSchema(today: string, isExpiryInDoubt: boolean) {
  return z.object({
    fullName: requiredText(LIMITS.nameLength, 'Enter the name'),
    dob: z
      .string()
      .transform((typed) => parseTypedDate(typed) ?? '')
      .refine((dob) => dob && isPossibleBirthDate(dob, today), DATE_HINT),
    idNumber: requiredText(LIMITS.idNumberLength, 'Enter the ID number'),
    idExpiry: OptionalDate.refine((expiry) => expiry || !isExpiryInDoubt, 'Type it from the ID, day first'),
    gender: Gender,
  })
}

interface Props {
  check: Check
  today: string
  /** The buttons that stand beside Continue. */
  children: ReactNode
  /** Gives what has been typed so far, for a denial. */
  draft: Ref<() => Details>
  onRetake?(): void
  onDiscard(): void
  onDone(details: Details): void
}

export function DetailsForm({ check, today, children, draft, onRetake, onDiscard, onDone }: Props): ReactNode {
  const start = check.details ?? detailsAsRead(check.reading)
  const typed = { ...start, dob: dateAsTyped(start.dob), idExpiry: dateAsTyped(start.idExpiry) }
  const { notPrinted, alternatives } = check.reading
  const schema = detailsSchema(today, 'idExpiry' in alternatives)
  const { control, handleSubmit, watch, setValue, getValues } = useTypedForm(schema, typed)
  useImperativeHandle(draft, () => () => {
    const { fullName, dob, idNumber, idExpiry, gender } = getValues()
    return {
      gender,
      fullName: fullName.slice(0, LIMITS.nameLength),
      idNumber: idNumber.slice(0, LIMITS.idNumberLength),
      dob: schema.shape.dob.safeParse(dob).data ?? '',
      idExpiry: parseTypedDate(idExpiry),
    }
  })
  const field = (name: FieldName) => {
    const cause = name in alternatives ? 'Day or month first? Check the ID' : 'Could not be read'
    return { control, name, highlight: notPrinted.includes(name) ? undefined : cause }
  }
  const gender = watch('gender')
  return (
    <>
      <Scroll>
        <View style={layout.row}>
          <StillPhoto still={check.idPhoto} label="ID photo" style={{ flex: 1, height: 80 }} />
          {onRetake && <Button label="Retake" onPress={onRetake} />}
          <Button label="Start again" icon={X} hidesLabel onPress={onDiscard} />
        </View>
        <Banner tone="caution">{disagreementIn(check.reading)}</Banner>
        <FormField {...field('fullName')} label="Name" autoCapitalize="characters" />
        <SideBySide>
          <DateField {...field('dob')} label="Date of birth" />
          <DateField {...field('idExpiry')} label="Expiry" />
        </SideBySide>
        <FormField {...field('idNumber')} label="ID number" autoCapitalize="characters" />
        <View style={layout.row}>
          <Text
            kind="quiet"
            color={gender === 'unknown' && !notPrinted.includes('gender') ? colors.caution : undefined}
          >
            Gender
          </Text>
          {(['F', 'M', 'X'] as const).map((choice) => (
            <Button
              key={choice}
              label={choice}
              choice={{ role: 'checkbox', isChosen: choice === gender }}
              style={layout.fill}
              onPress={() => setValue('gender', choice === gender ? 'unknown' : choice)}
            />
          ))}
        </View>
      </Scroll>
      <View style={layout.doorActions}>
        {children}
        <Button label="Continue" tone="sign" isDoorSize style={layout.fill} onPress={handleSubmit(onDone)} />
      </View>
    </>
  )
}
