import type { PickPhoto } from '../photo-picker/types'

export interface ChosenFile {
  name: string
  size: number
  bytes(): Promise<Uint8Array>
}

export interface Files {
  /** From the photo library, such as a still from CCTV. */
  choosePhoto: PickPhoto
  chooseFile(): Promise<ChosenFile | null>
  /** Hands the user the whole file, or throws. */
  download(url: string, fileName: string, onProgress: (bytes: number) => void): Promise<void>
}
