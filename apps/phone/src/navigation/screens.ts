import type { ComponentType } from 'react'
import { AttendanceScreen } from '../features/attendance/attendance-screen'
import { ImportScreen } from '../features/ban-import/import-screen'
import { BanScreen } from '../features/bans/ban-screen'
import { CorrectBanScreen } from '../features/bans/correct-ban-screen'
import { NewBanScreen } from '../features/bans/new-ban-screen'
import { CounterEventsScreen } from '../features/dashboard/counter-events-screen'
import { EntryScreen } from '../features/entry-log/entry-screen'
import { GuardFormScreen } from '../features/guards/guard-form-screen'
import { GuardPortalScreen } from '../features/guards/guard-portal-screen'
import { GuardScreen } from '../features/guards/guard-screen'
import { IncidentScreen } from '../features/incidents/incident-screen'
import { IncidentsScreen } from '../features/incidents/incidents-screen'
import { NewIncidentScreen } from '../features/incidents/new-incident-screen'
import { InspectionScreen } from '../features/inspections/inspection-screen'
import { InspectionsScreen } from '../features/inspections/inspections-screen'
import { NewInspectionScreen } from '../features/inspections/new-inspection-screen'
import { NeedsAttentionScreen } from '../features/needs-attention/needs-attention-screen'
import { AuditScreen } from '../features/privacy/audit-screen'
import { FindPersonScreen } from '../features/privacy/find-person-screen'
import { PoliceRequestsScreen } from '../features/privacy/police-requests-screen'
import { ExportsScreen } from '../features/reports/exports-screen'
import { NightReportScreen } from '../features/reports/night-report-screen'
import { ReviewScreen } from '../features/review/review-screen'
import { BackupsScreen } from '../features/settings/backups-screen'
import { DiagnosticsScreen } from '../features/settings/diagnostics-screen'
import { PasswordScreen } from '../features/settings/password-screen'
import { PhonesScreen } from '../features/settings/phones-screen'
import { VenueSettingsScreen } from '../features/settings/venue-settings-screen'
import { GuardRegisterScreen } from '../features/shifts/guard-register-screen'
import { ShiftEventScreen } from '../features/shifts/shift-event-screen'
import type { Routes } from './routes'

export const SCREENS: { [Name in keyof Routes]: ComponentType<Routes[Name]> } = {
  Attendance: AttendanceScreen,
  'Audit log': AuditScreen,
  Backups: BackupsScreen,
  Ban: BanScreen,
  'Change password': PasswordScreen,
  'Correct ban': CorrectBanScreen,
  Diagnostics: DiagnosticsScreen,
  Entry: EntryScreen,
  Exports: ExportsScreen,
  'Find a person': FindPersonScreen,
  Guard: GuardScreen,
  'Guard form': GuardFormScreen,
  'Guard Portal': GuardPortalScreen,
  'Guard register': GuardRegisterScreen,
  'Import bans': ImportScreen,
  Incident: IncidentScreen,
  Incidents: IncidentsScreen,
  'Inside now': CounterEventsScreen,
  Inspection: InspectionScreen,
  Inspections: InspectionsScreen,
  'Needs attention': NeedsAttentionScreen,
  'New ban': NewBanScreen,
  'New incident': NewIncidentScreen,
  'New inspection': NewInspectionScreen,
  'Night report': NightReportScreen,
  Phones: PhonesScreen,
  'Police requests': PoliceRequestsScreen,
  Review: ReviewScreen,
  'Shift event': ShiftEventScreen,
  'Venue settings': VenueSettingsScreen,
}

export interface Place {
  name: keyof Routes
  params: object
}
