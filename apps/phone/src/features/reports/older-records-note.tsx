import { REPORT_NIGHTS } from '@venue-door/protocol/routes/sync'
import { DAY_MS } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useClient, useView } from '../../session/client'
import { Empty } from '../../ui/screen'

export function OlderRecordsNote(): ReactNode {
  const ageMs = Date.parse(useClient().now()) - Date.parse(useView().venue.createdAt)
  return (
    ageMs > REPORT_NIGHTS * DAY_MS && (
      <Empty>{`This shows ${REPORT_NIGHTS} nights. Supervisors find older ones under Registers and exports.`}</Empty>
    )
  )
}
