import { CameraView, useCameraPermissions } from 'expo-camera'
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { stillFromFile } from './still'
import { type CameraProps, FRAME, STORED_PHOTO, type Still } from './types'

export function Camera({ ref, isFront, isTorchOn, onCode, onStatus }: CameraProps): ReactNode {
  const view = useRef<CameraView>(null)
  const [permission] = useCameraPermissions({ request: true })
  useEffect(() => {
    if (permission?.status === 'denied') onStatus('denied')
  }, [permission, onStatus])
  async function takeStill(size = STORED_PHOTO): Promise<Still> {
    const picture = await view.current?.takePictureAsync({ shutterSound: false, quality: 0.9 })
    if (!picture) throw new Error('The camera took no photo. Try again.')
    return stillFromFile(picture.uri, picture.width, picture.height, size)
  }
  useImperativeHandle(ref, () => ({
    takeStill: () => takeStill(),
    async takeFrame() {
      const still = await takeStill(FRAME)
      still.release()
      return still.jpeg
    },
  }))
  if (!permission?.granted) return null
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing={isFront ? 'front' : 'back'}
      animateShutter={false}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr', 'pdf417'] }}
      // Always given to the back camera, since Android restarts it when scanning is turned on or off.
      onBarcodeScanned={isFront ? undefined : ({ raw, data }) => onCode?.(raw ?? data)}
      onCameraReady={() => onStatus('ready')}
      onMountError={() => onStatus('denied')}
    />
  )
}
