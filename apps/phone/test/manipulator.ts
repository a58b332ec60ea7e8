/** Stands in for expo-image-manipulator. A saved copy holds a description of its edit, in place of pixels. */
import { putFile } from './files'

export const manipulator = { heldBitmaps: 0, copies: 0, failsAt: null as 'render' | 'save' | null }

function hold(): () => void {
  manipulator.heldBitmaps++
  return () => void manipulator.heldBitmaps--
}

export const SaveFormat = { JPEG: 'jpeg' }

export const ImageManipulator = {
  manipulate() {
    let edit = ''
    const edited = (description: string): object => {
      edit = description
      return context
    }
    async function saveAsync({ format }: { format: string }): Promise<{ uri: string }> {
      if (manipulator.failsAt === 'save') throw new Error('The disk is full')
      return { uri: putFile(`cache/ImageManipulator/${manipulator.copies++}.jpg`, `${format} ${edit}`) }
    }
    const context = {
      release: hold(),
      resize: ({ width }: { width: number }) => edited(`${width} wide`),
      rotate: (degrees: number) => edited(`turned ${degrees}`),
      async renderAsync() {
        if (manipulator.failsAt === 'render') throw new Error('Out of memory')
        return { release: hold(), saveAsync }
      },
    }
    return context
  },
}
