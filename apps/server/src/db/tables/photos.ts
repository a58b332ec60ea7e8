import type { PhotoKind } from '@venue-door/protocol'

export interface PhotoRow {
  path: string
  venueId: string
  kind: PhotoKind
  recordId: string
  /** Who may upload it; for a selfie or a reference face, whom it shows. */
  guardId: string
  status: 'pending' | 'stored' | 'removed'
  /** By the server's clock, so that a phone's wrong date cannot shorten retention. */
  createdAt: string
}

export interface PhotoTables {
  photos: PhotoRow
}
