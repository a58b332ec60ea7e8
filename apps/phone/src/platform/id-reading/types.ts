import type { PhotoReading, ReadOptions } from '@venue-door/id-reader'

import type { Still } from '../camera/types'

export type ReaderStatus =
  | { state: 'idle' }
  /** `progress` runs from 0 to 1. */
  | { state: 'loading'; progress: number }
  | { state: 'ready' }
  | { state: 'failed' }

export interface IdReader {
  /** Starts loading the recogniser, or tries again after a failure. Cheap to call often. */
  warmUp(): void
  /** With `subscribe`, fits React's `useSyncExternalStore`. */
  getStatus(): ReaderStatus
  subscribe(onChange: () => void): () => void
  /**
   * Reads the print, or a code, in a still photo, waiting for the recogniser if need be.
   * An unreadable card gives empty fields; it rejects only when the recogniser itself fails.
   */
  readPhoto(photo: Still['source'], options: ReadOptions): Promise<PhotoReading>
}
