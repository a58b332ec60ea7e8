import type { Venue } from '@venue-door/protocol'

export interface VenueRow extends Omit<Venue, 'occupancy'> {
  version: number
  /** Random, and new with each version: the same version reached again after a restore has another stamp. */
  stamp: string
}

export interface VenueTables {
  venues: VenueRow
  venueVersions: { venueId: string; version: number; stamp: string; at: string }
}
