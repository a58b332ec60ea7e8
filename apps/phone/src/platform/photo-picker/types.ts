import type { Still } from '../camera/types'

/** The system's own camera. `refused` means that the system would not open it. */
export type PickPhoto = () => Promise<Still | 'cancelled' | 'refused'>
