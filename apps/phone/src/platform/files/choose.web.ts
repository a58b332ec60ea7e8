import { stillOf } from '../camera/canvas-still.web'
import type { Still } from '../camera/types'

export function chooseFile(attributes: Record<string, string>): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    for (const [name, value] of Object.entries({ ...attributes, type: 'file' })) input.setAttribute(name, value)
    input.oncancel = () => resolve(null)
    input.onchange = () => resolve(input.files?.[0] ?? null)
    input.click()
  })
}

export async function chooseImage(attributes: Record<string, string> = {}): Promise<Still | 'cancelled'> {
  const file = await chooseFile({ ...attributes, accept: 'image/*' })
  if (!file) return 'cancelled'
  const image = createImageBitmap(file)
  await image.catch(() => Promise.reject(new Error('That file is not a photo. Try another.')))
  return stillOf(image)
}
