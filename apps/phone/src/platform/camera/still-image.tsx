import type { ReactNode } from 'react'
import { Image } from 'react-native'
import type { StillImageProps } from './types'

export function StillImage({ still, label }: StillImageProps): ReactNode {
  return (
    <Image
      source={{ uri: still.source as string }}
      alt={label}
      resizeMode="contain"
      style={{ width: '100%', height: '100%' }}
    />
  )
}
