import type { PatronEntry } from '@venue-door/protocol'
import type { PatronSeed } from '../../navigation/routes'

export function patronOf({ fullName, dob, idNumber, facePhotoPath, idPhotoPath }: PatronEntry): PatronSeed {
  return { fullName, dob, idNumber, photos: [facePhotoPath, idPhotoPath] }
}
