/** Runs in the page: a camera that shows whatever the test holds up. */
export function installCamera() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 })
  const pen = canvas.getContext('2d')
  let picture = null
  function draw() {
    pen.fillStyle = '#444'
    pen.fillRect(0, 0, 1280, 720)
    if (!picture) return
    const scale = Math.min(1100 / picture.width, 620 / picture.height)
    const [width, height] = [picture.width * scale, picture.height * scale]
    pen.drawImage(picture, 640 - width / 2, 360 - height / 2, width, height)
  }
  setInterval(draw, 100)
  window.holdUp = async (src) => {
    const image = Object.assign(new Image(), { src })
    await image.decode()
    picture = image
    // Lets the picture reach the video element.
    await new Promise((resolve) => setTimeout(resolve, 400))
  }
  navigator.mediaDevices.getUserMedia = async () => {
    if (window.isCameraDenied) throw new DOMException('Denied', 'NotAllowedError')
    return canvas.captureStream()
  }
}
