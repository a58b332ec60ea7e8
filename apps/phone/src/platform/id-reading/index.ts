export type { PhotoQuality, PhotoReading } from '@venue-door/id-reader'
export { idReader } from './id-reader'
export type { IdPhoto, IdReader, ReaderStatus } from './types'
