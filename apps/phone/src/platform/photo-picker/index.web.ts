import { stillFromImage } from '../camera/canvas-still.web'
import type { PickPhoto } from './types'

export const pickPhoto: PickPhoto = () =>
  new Promise((resolve, reject) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' })
    input.setAttribute('capture', 'environment')
    input.oncancel = () => resolve('cancelled')
    input.onchange = () =>
      stillFromImage(input.files?.[0] as File).then(resolve, () =>
        reject(new Error('That file is not a photo. Try another.')),
      )
    input.click()
  })
