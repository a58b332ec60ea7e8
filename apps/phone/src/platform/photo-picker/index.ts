import { Camera } from 'expo-camera'
import { Platform } from 'react-native'
import { launchCamera } from 'react-native-image-picker'
import { stillFromFile } from '../camera/still'
import type { PickPhoto } from './types'

export const pickPhoto: PickPhoto = async () => {
  // On iOS the picker never asks, and would open on a black screen that can only be cancelled.
  if (Platform.OS === 'ios' && (await Camera.getCameraPermissionsAsync()).status === 'denied') return 'refused'
  const { assets, errorCode } = await launchCamera({ mediaType: 'photo', saveToPhotos: false })
  const { uri, width = 0, height = 0 } = assets?.[0] ?? {}
  if (uri) return stillFromFile(uri, width, height)
  return errorCode ? 'refused' : 'cancelled'
}
