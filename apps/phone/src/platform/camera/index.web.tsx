import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { decodeFrame } from '../id-reading/decode-frame.web'
import { frameFromVideo, stillFromVideo } from './canvas-still.web'
import type { CameraProps } from './types'

const FRAME_GAP_MS = 80
const BACK = { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1080 } }
const FRONT = { facingMode: 'user', width: { ideal: 640 }, height: { ideal: 480 } }

export function Camera({ ref, isFront, isTorchOn = false, onCode, onStatus }: CameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null)
  const [stream, setStream] = useState<MediaStream | null>(null)
  const reportCode = useEffectEvent((text: string) => onCode?.(text))
  const isScanning = onCode !== undefined

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: isFront ? FRONT : BACK })
    opening.then(setStream, () => onStatus('denied'))
    const stop = (opened: MediaStream): void => {
      for (const track of opened.getTracks()) track.stop()
    }
    return () => void opening.then(stop, () => undefined)
  }, [isFront, onStatus])

  useEffect(() => {
    if (video.current) video.current.srcObject = stream
    // Another app has taken the camera, or it was unplugged.
    for (const track of stream?.getTracks() ?? []) track.onended = () => onStatus('denied')
  }, [stream, onStatus])

  useEffect(() => {
    const advanced = [{ torch: isTorchOn } as MediaTrackConstraintSet]
    // Many cameras have no torch.
    stream
      ?.getVideoTracks()[0]
      ?.applyConstraints({ advanced })
      .catch(() => undefined)
  }, [stream, isTorchOn])

  useEffect(() => {
    let isCurrent = isScanning
    async function scan(): Promise<void> {
      for (;;) {
        await new Promise((resolve) => setTimeout(resolve, FRAME_GAP_MS))
        if (!isCurrent || !video.current) return
        // There is no frame until the stream has started.
        const text = await createImageBitmap(video.current)
          .then(decodeFrame)
          .catch(() => null)
        if (text && isCurrent) reportCode(text)
      }
    }
    void scan()
    return () => {
      isCurrent = false
    }
  }, [isScanning])

  useImperativeHandle(ref, () => ({
    takeStill: async () => stillFromVideo(video.current as HTMLVideoElement),
    takeFrame: () => frameFromVideo(video.current as HTMLVideoElement),
  }))
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('ready')}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: isFront ? '-1 1' : undefined,
      }}
    />
  )
}
