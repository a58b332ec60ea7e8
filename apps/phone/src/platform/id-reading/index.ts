export type { PhotoQuality, PhotoReading } from '@venue-door/id-reader'
export { idReader } from './id-reader'
export type { IdReader, ReaderStatus } from './types'
