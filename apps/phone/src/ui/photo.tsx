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
  const [uri, setUri] = useState<string>()
  useEffect(() => {
    let isCurrent = true
    const loading = (path ? client.loadPhoto(path, size) : Promise.resolve(null)).then(
      (jpeg) => jpeg && device.showable(jpeg),
      () => null,
    )
    void loading.then((shown) => isCurrent && setUri(shown?.uri))
    return () => {
      isCurrent = false
      void loading.then((shown) => shown?.release())
    }
  }, [client, path, size])
  return <Photo uri={uri} {...props} />
}
