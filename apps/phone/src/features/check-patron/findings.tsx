import { FLAG_LABELS, REASON_LABELS } from '@venue-door/protocol'
import { localTime } from '@venue-door/rules'
import { Fragment, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useCalendar } from '../../session/client'
import { Button } from '../../ui/controls'
import { StoredPhoto } from '../../ui/photo'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { ClearNamesakeButton } from '../bans/clear-namesake'
import type { Details, Verdict } from './check'

function Finding({
  title,
  detail,
  photoPath,
  isStop,
  reason,
}: {
  title: string
  detail: string
  photoPath: string | null
  isStop?: boolean
  reason?: string
}): ReactNode {
  // The patron can see the screen.
  const [showsReason, setShowsReason] = useState(false)
  const color = isStop ? colors.stopInk : colors.caution
  return (
    <View style={[layout.row, { borderLeftWidth: 6, borderColor: color, backgroundColor: colors.raised }]}>
      <StoredPhoto path={photoPath} label={`Photo: ${title}`} style={{ width: 72, height: 72 }} />
      <View style={layout.fill}>
        <Text kind="strong" color={color}>
          {title}
        </Text>
        <Text>{showsReason ? reason : detail}</Text>
      </View>
      {reason && <Button label={showsReason ? 'Hide' : 'Why'} onPress={() => setShowsReason(!showsReason)} />}
    </View>
  )
}

/** The bans and earlier visits behind a verdict, each with the face to compare. */
export function Findings({ flags, patron }: Pick<Verdict, 'flags'> & { patron: Details }): ReactNode {
  const calendar = useCalendar()
  return flags.flatMap((flag) => {
    const title = FLAG_LABELS[flag.kind]
    if ('entry' in flag) {
      const { at, denyReason, facePhotoPath } = flag.entry
      return (
        <Finding
          key={flag.kind}
          title={title}
          detail={`${denyReason ?? 'Allowed'} at ${localTime(calendar, at)}`}
          photoPath={facePhotoPath}
        />
      )
    }
    return ('bans' in flag ? flag.bans : []).map((ban) => (
      <Fragment key={ban.id}>
        <Finding
          title={title}
          detail={ban.patronName}
          photoPath={ban.patronPhotoPath}
          isStop={flag.kind === 'banned'}
          reason={`${REASON_LABELS[ban.reasonCategory]}. ${ban.description}`}
        />
        <ClearNamesakeButton ban={ban} patron={patron} />
      </Fragment>
    ))
  })
}
