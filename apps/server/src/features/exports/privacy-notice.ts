import { counted } from '@venue-door/rules'
import type { Document } from '../../documents/document'
import type { ExportScope } from './scope'

export function privacyNotice({ venue }: ExportScope): Document {
  const { name, photoRetentionDays, detailsRetentionDays } = venue
  const details = detailsRetentionDays
    ? `Your name, date of birth and ID number are erased after ${counted(detailsRetentionDays, 'day')}.`
    : 'Your name, date of birth and ID number stay in our entry log.'
  return {
    title: 'We check and record ID',
    subtitle: name,
    isPoster: true,
    tables: [],
    notes: [
      'At the door we record your name, date of birth, gender, ID number and its expiry, a photo of your ID, a photo of your face, the time, and whether you were admitted.',
      "We use this to check your age, to apply this venue's bans, and to keep the records that our licence requires. We do not run face recognition on you.",
      `Photos are deleted after ${counted(photoRetentionDays, 'day')}. ${details} Records of a ban, an incident or a police request are kept for longer, and backups hold a copy until they are replaced.`,
      'Our door staff and supervisors can see these records. We give them to police or a regulator on a lawful request.',
      'You may decline, and we may then refuse entry. To see or correct what we hold about you, or to complain, ask for the supervisor on duty.',
    ],
  }
}
