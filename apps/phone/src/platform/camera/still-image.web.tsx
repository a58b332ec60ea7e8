import { type ReactNode, useEffect, useRef } from 'react'
import type { StillImageProps } from './types'

const LONG_SIDE_PX = 480

function draw(image: ImageBitmap, canvas: HTMLCanvasElement | null): void {
  // A released image has no size.
  if (!canvas || image.width === 0) return
  const scale = LONG_SIDE_PX / Math.max(image.width, image.height)
  Object.assign(canvas, { width: image.width * scale, height: image.height * scale })
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
}

export function StillImage({ still, label }: StillImageProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null)
  useEffect(() => void (still.source as Promise<ImageBitmap>).then((image) => draw(image, canvas.current)), [still])
  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      style={{ width: '100%', height: '100%', objectFit: 'contain' }}
    />
  )
}
