import { describeMarks } from '@venue-door/protocol'
import { inspectionRoute } from '@venue-door/protocol/routes/earlier'
import { formatInstant } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import type { Routes } from '../../navigation/routes'
import { guardName, useView } from '../../session/client'
import { DeleteOwnButton } from '../../session/delete-own-button'
import { useRemote } from '../../session/use-remote'
import { Facts } from '../../ui/facts'
import { Gallery, numbered } from '../../ui/gallery'
import { Empty, LoadStatus, Screen, Scroll } from '../../ui/screen'

export function InspectionScreen({ id }: Routes['Inspection']): ReactNode {
  const view = useView()
  const held = view.inspections.find((other) => other.id === id)
  const [wasHeld] = useState(held !== undefined)
  const remote = useRemote(inspectionRoute, { params: { id } }, { enabled: !wasHeld })
  const inspection = held ?? remote.data
  if (!inspection) {
    return (
      <Screen title="Inspection">{wasHeld ? <Empty>This has been deleted</Empty> : <LoadStatus of={remote} />}</Screen>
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
