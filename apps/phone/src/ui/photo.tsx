import { type ReactNode, useEffect, useState } from 'react'
import { Image, View, type ViewStyle } from 'react-native'
import { device } from '../platform/device'
import { useClient } from '../session/client'
import { Text } from './text'
import { colors } from './theme'

interface PhotoProps {
  label: string
  style: ViewStyle
}

export function Photo({ uri, label, style }: PhotoProps & { uri: string | undefined }): ReactNode {
  return (
    <View style={[{ backgroundColor: colors.raised, alignItems: 'center', justifyContent: 'center' }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          resizeMode="contain"
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <Text kind="quiet" style={{ textAlign: 'center' }}>
          No photo
        </Text>
      )}
    </View>
  )
}

export function StoredPhoto({
  path,
  size = 'thumbnail',
  ...props
}: PhotoProps & { path: string | null; size?: 'full' | 'thumbnail' }): ReactNode {
  const client = useClient()
  const [jpeg, setJpeg] = useState<Uint8Array | null>(null)
  useEffect(() => {
    let isCurrent = true
    setJpeg(null)
    if (path)
      client.loadPhoto(path, size).then(
        (loaded) => isCurrent && setJpeg(loaded),
        () => undefined,
      )
    return () => {
      isCurrent = false
    }
  }, [client, path, size])
  return <JpegPhoto jpeg={jpeg} {...props} />
}

export function JpegPhoto({ jpeg, ...props }: PhotoProps & { jpeg: Uint8Array | null }): ReactNode {
  const [uri, setUri] = useState<string>()
  useEffect(() => {
    const shown = jpeg && device.showable(jpeg)
    setUri(shown?.uri)
    return shown?.release
  }, [jpeg])
  return <Photo uri={uri} {...props} />
}
