import { type ReactNode, useEffect, useState } from 'react'
import { Image, View, type ViewStyle } from 'react-native'
import { StillImage } from '../platform/camera/still-image'
import type { Still } from '../platform/camera/types'
import { device } from '../platform/device'
import { useClient, useClientState } from '../session/client'
import { Text } from './text'
import { colors } from './theme'

interface PhotoProps {
  label: string
  style: ViewStyle
}

function Frame({
  style,
  isLoading,
  children,
}: {
  style: ViewStyle
  isLoading?: boolean
  children: ReactNode
}): ReactNode {
  return (
    <View
      style={[
        { backgroundColor: colors.raised, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
        style,
      ]}
    >
      {children || (
        <Text kind="quiet" style={{ textAlign: 'center' }}>
          {isLoading ? '…' : 'No photo'}
        </Text>
      )}
    </View>
  )
}

export function StillPhoto({ still, label, style }: PhotoProps & { still: Still | null }): ReactNode {
  return <Frame style={style}>{still && <StillImage still={still} label={label} />}</Frame>
}

/** `undefined` while it loads. */
export function JpegPhoto({ jpeg, label, style }: PhotoProps & { jpeg: Uint8Array | null | undefined }): ReactNode {
  const [uri, setUri] = useState<string>()
  useEffect(() => {
    const shown = jpeg && device.showable(jpeg)
    setUri(shown?.uri)
    return shown?.release
  }, [jpeg])
  return (
    <Frame style={style} isLoading={jpeg !== null}>
      {uri && (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          resizeMode="contain"
          style={{ width: '100%', height: '100%' }}
        />
      )}
    </Frame>
  )
}

export function StoredPhoto({
  path,
  size = 'thumbnail',
  ...props
}: PhotoProps & { path: string | null; size?: 'full' | 'thumbnail' }): ReactNode {
  const client = useClient()
  const [loaded, setLoaded] = useState<{ path: string; jpeg: Uint8Array | null } | null>(null)
  const jpeg = loaded?.path === path ? loaded?.jpeg : undefined
  // One that could not be had is asked for again when the connection changes.
  const connection = useClientState(({ sync }) => (path && !jpeg ? sync.connection : null))
  useEffect(() => {
    let isCurrent = true
    const show = (bytes: Uint8Array | null): void => {
      if (isCurrent && path) setLoaded({ path, jpeg: bytes })
    }
    if (path && connection) client.loadPhoto(path, size).then(show, () => show(null))
    return () => {
      isCurrent = false
    }
  }, [client, path, size, connection])
  return <JpegPhoto jpeg={path ? jpeg : null} {...props} />
}
