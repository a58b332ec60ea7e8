export { idReader } from './id-reader'
export type { IdPhoto, IdReader, PhotoQuality, PhotoReading, ReaderStatus } from './types'
