/** Runs in the page: a camera that shows whatever the test holds up. */
export function installCamera({ width, height }: { width: number; height: number }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D
  let picture: HTMLImageElement | null = null
  /** A video keeps its last frame, so a few after each change are enough, and the page is otherwise left alone. */
  async function draw() {
    for (let frame = 0; frame < 3; frame++) {
      pen.fillStyle = '#444'
      pen.fillRect(0, 0, width, height)
      if (picture) {
        const scale = 0.86 * Math.min(width / picture.width, height / picture.height)
        const [across, down] = [picture.width * scale, picture.height * scale]
        pen.drawImage(picture, (width - across) / 2, (height - down) / 2, across, down)
      }
      await new Promise((resolve) => setTimeout(resolve, 100))
    }
  }
  async function holdUp(src: string) {
    const image = Object.assign(new Image(), { src })
    await image.decode()
    picture = image
    await draw()
  }
  Object.assign(window, { holdUp })
  navigator.mediaDevices.getUserMedia = async () => {
    if (Reflect.get(window, 'isCameraDenied')) throw new DOMException('Denied', 'NotAllowedError')
    await new Promise((resolve) => setTimeout(resolve, Reflect.get(window, 'cameraStartMs')))
    return canvas.captureStream()
  }
  // Until it plays, a video may miss frames.
  setInterval(() => [...document.querySelectorAll('video')].some(({ readyState }) => readyState < 2) && draw(), 50)
}
