/** Stated limits. Input past one is refused, with a message that names it. */
export const LIMITS = {
  nameLength: 200,
  idNumberLength: 64,
  shortTextLength: 200,
  longTextLength: 5_000,
  commandsPerPush: 500,
  photosPerRecord: 6,
  photoLinksPerRequest: 200,
  peoplePerIncident: 50,
  jsonBodyBytes: 4 * 1024 * 1024,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 40_000_000,
  minPasswordLength: 10,
  maxPasswordLength: 200,
  capacity: 200_000,
  /** For each route that needs no sign-in, from one address. */
  anonymousCallsPerMinute: 600,
  /** Wrong passwords for one account before it must wait: from one address, and from all together. */
  wrongPasswordsPerAddress: 5,
  wrongPasswordsPerAccount: 30,
} as const

/** Phones send this in the header below. The server answers `app_too_old` to a version it no longer serves. */
export const PROTOCOL_VERSION = 1
export const PROTOCOL_HEADER = 'x-venue-door-protocol'

export const PHOTO_LINK_MINUTES = 15
export const CODE_HOURS = 72
export const DELETE_OWN_WITHIN_HOURS = 24
export const GUARD_READS_NIGHTS = 7
