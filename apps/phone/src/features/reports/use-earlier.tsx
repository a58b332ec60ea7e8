import { REPORT_NIGHTS } from '@venue-door/protocol/routes/sync'
import { DAY_MS } from '@venue-door/rules'
import { type ReactElement, useState } from 'react'
import { useClient, useIsSupervisor, useView } from '../../session/client'
import { Button } from '../../ui/controls'
import { Empty } from '../../ui/screen'

/** Phones hold recent incidents and inspections. At a list's foot, a supervisor can ask the server for them all. */
export function useEarlier(): { showsAll: boolean; footer: ReactElement | null } {
  const [showsAll, setShowsAll] = useState(false)
  const isSupervisor = useIsSupervisor()
  const ageMs = Date.parse(useClient().now()) - Date.parse(useView().venue.createdAt)
  if (showsAll || ageMs < REPORT_NIGHTS * DAY_MS) return { showsAll, footer: null }
  const footer = isSupervisor ? (
    <Button label="Show earlier ones" style={{ margin: 12 }} onPress={() => setShowsAll(true)} />
  ) : (
    <Empty>{`This shows ${REPORT_NIGHTS} nights. Supervisors can see earlier ones.`}</Empty>
  )
  return { showsAll, footer }
}
