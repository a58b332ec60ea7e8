/** The words for each stored value, shared by screens, PDFs and spreadsheets. */
import type { DocumentKind, EntryMethod, FlagKind, IncidentKind, Mark, ReasonCategory } from './records'

export const FLAG_LABELS: Record<FlagKind, string> = {
  banned: 'Banned',
  possible_ban: 'Possible ban',
  pending_ban: 'Ban requested',
  underage: 'Underage',
  expired: 'Expired ID',
  denied_tonight: 'Denied tonight',
  seen_tonight: 'Seen tonight',
  warning: 'Warning',
  expiry_unknown: 'Expiry unknown',
}

export const MARK_LABELS: Record<Mark, string> = {
  not_clocked_on: 'Guard was not clocked on',
  offline_takeover: 'Phone taken over offline by PIN',
  no_photo: 'Saved without a photo',
  ban_list_incomplete: 'Ban list was incomplete',
  clock_suspect: "Phone's clock was wrong",
  guard_disabled: 'Arrived after the guard was disabled',
  sent_on_behalf: "Sent by a supervisor on the guard's behalf",
  device_revoked: 'Arrived from a revoked phone',
  old_password: 'Arrived from a sign-in that a new password had ended',
  admitted_while_banned: 'Admitted while a ban was on its way',
}

/** Offered at the door. Any other reason was typed, and may name someone. */
export const USUAL_DENY_REASONS = ['No ID', 'Underage', 'Intoxicated', 'Banned', 'ID not accepted', 'Behaviour']

export const METHOD_LABELS: Record<EntryMethod, string> = {
  qr: 'QR code',
  barcode: 'Licence barcode',
  photo: 'ID photo',
  manual: 'Manual entry',
}

export const DOCUMENT_LABELS: Record<DocumentKind, string> = {
  licence: 'Driver licence',
  proof_of_age: 'Proof-of-age card',
  passport: 'Passport',
  id_card: 'ID card',
  unknown: 'ID',
}

export const REASON_LABELS: Record<ReasonCategory, string> = {
  violence: 'Violence',
  drugs: 'Drugs',
  fake_id: 'Fake ID',
  harassment: 'Harassment',
  theft: 'Theft',
  other: 'Other',
}

export const INCIDENT_LABELS: Record<IncidentKind, string> = {
  removal: 'Removal',
  refusal: 'Refusal',
  injury: 'Injury',
  use_of_force: 'Use of force',
  seized_id: 'Seized ID',
  police_call: 'Police call',
}

/** For edit trails. */
export const FIELD_LABELS: Record<string, string> = {
  at: 'Time',
  club: 'Club',
  denyReason: 'Reason for denial',
  description: 'Description',
  dob: 'Date of birth',
  endsAt: 'Last day',
  fullName: 'Name',
  gender: 'Gender',
  idExpiry: 'Expiry',
  idNumber: 'ID number',
  numberWorn: 'Number worn',
  outcome: 'Outcome',
  patronDob: 'Date of birth',
  patronName: 'Name',
  reasonCategory: 'Reason',
  startsAt: 'First day',
  state: 'State',
}
