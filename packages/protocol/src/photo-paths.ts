import { z } from 'zod'

export const PHOTO_KINDS = ['entries', 'bans', 'inspections', 'incidents', 'shifts', 'faces'] as const
export type PhotoKind = (typeof PHOTO_KINDS)[number]

export const ID_PHOTO_NUMBER = 1
export const FACE_PHOTO_NUMBER = 2

export interface PhotoAddress {
  venueId: string
  kind: PhotoKind
  recordId: string
  /** From 1. */
  number: number
}

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}'
const PATH = new RegExp(`^(${UUID})/(${PHOTO_KINDS.join('|')})/(${UUID})/([1-9])\\.jpg$`)

export const PhotoPath = z.string().regex(PATH, 'Not a photo path')

export function photoPath({ venueId, kind, recordId, number }: PhotoAddress): string {
  return `${venueId}/${kind}/${recordId}/${number}.jpg`
}

export function numberedPhotoPaths(record: Omit<PhotoAddress, 'number'>, count: number): string[] {
  return Array.from({ length: count }, (_, index) => photoPath({ ...record, number: index + 1 }))
}

export function parsePhotoPath(path: string): PhotoAddress | null {
  const [, venueId, kind, recordId, number] = PATH.exec(path) ?? []
  return venueId && recordId ? { venueId, kind: kind as PhotoKind, recordId, number: Number(number) } : null
}
