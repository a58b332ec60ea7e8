import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import type { Routes } from '../../navigation/routes'
import { guardName, useView } from '../../session/client'
import { DeleteOwnButton } from '../../session/delete-own-button'
import { describeMarks, Facts } from '../../ui/facts'
import { Gallery, numbered } from '../../ui/gallery'
import { Empty, Screen, Scroll } from '../../ui/screen'

export function InspectionScreen({ id }: Routes['Inspection']): ReactNode {
  const view = useView()
  const inspection = view.inspections.find((other) => other.id === id)
  if (!inspection) {
    return (
      <Screen title="Inspection">
        <Empty>This has been deleted, or is too old to be on the phone</Empty>
      </Screen>
    )
  }
  const facts = {
    Time: formatInstant(view.calendar, inspection.visitedAt),
    Officer: inspection.officerName,
    Purpose: inspection.purpose,
    Outcome: inspection.outcome,
    'Recorded by': guardName(view, inspection.guardId) + (view.unsentIds.has(id) ? ', not sent yet' : ''),
    Notes: describeMarks(inspection.marks),
  }
  return (
    <Screen title={inspection.agency}>
      <Scroll>
        <Facts facts={facts} />
        <Gallery photos={numbered(inspection.photoPaths)} pendingPaths={inspection.pendingPhotoPaths} />
        <DeleteOwnButton
          kind="inspection"
          recordId={id}
          authorId={inspection.guardId}
          createdAt={inspection.createdAt}
        />
      </Scroll>
    </Screen>
  )
}
