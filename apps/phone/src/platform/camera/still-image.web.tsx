import { type ReactNode, useLayoutEffect, useRef } from 'react'
import type { StillImageProps } from './types'

const LONG_SIDE_PX = 480

export function StillImage({ still, label }: StillImageProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null)
  const image = still.source as ImageBitmap
  const scale = LONG_SIDE_PX / Math.max(1, image.width, image.height)
  const [width, height] = [Math.round(image.width * scale), Math.round(image.height * scale)]
  useLayoutEffect(() => {
    // A released image has no size.
    if (width > 0) canvas.current?.getContext('2d')?.drawImage(image, 0, 0, width, height)
  }, [image, width, height])
  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      width={width}
      height={height}
      style={{ width: '100%', height: '100%', objectFit: 'contain' }}
    />
  )
}
