import {
  describeMarks,
  describeOutcome,
  entryName,
  FLAG_LABELS,
  METHOD_LABELS,
  type PatronEntry,
} from '@venue-door/protocol'
import { entryRoute } from '@venue-door/protocol/routes/entries'
import { formatDate, formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { type Routes, useGo } from '../../navigation/routes'
import { guardName, useIsSupervisor, useView } from '../../session/client'
import { useRemote } from '../../session/use-remote'
import { Button } from '../../ui/controls'
import { DialogButton } from '../../ui/dialog'
import { Facts, Trail } from '../../ui/facts'
import { Gallery } from '../../ui/gallery'
import { LoadStatus, Screen, Scroll, SHARE_ROW } from '../../ui/screen'
import { ClearNamesakeButton } from '../bans/clear-namesake'
import { patronOf } from '../bans/patron-of'
import { CorrectEntryDialog } from './correct-entry-dialog'

function EntryFacts({ entry }: { entry: PatronEntry }): ReactNode {
  const view = useView()
  const facts = {
    Outcome: describeOutcome(entry),
    Time: formatInstant(view.calendar, entry.at),
    Guard: guardName(view, entry.guardId),
    Born: entry.dob && formatDate(entry.dob),
    Gender: entry.gender !== 'unknown' && entry.gender,
    'ID number': entry.idNumber,
    Expiry: entry.idExpiry && formatDate(entry.idExpiry),
    Method: METHOD_LABELS[entry.method] + (entry.ocrEdited ? ', edited by hand' : ''),
    Flags: entry.flags.map((kind) => FLAG_LABELS[kind]).join(', '),
    Overridden: entry.overridden.map((kind) => FLAG_LABELS[kind]).join(', '),
    'Edited away': entry.editedAwayBanIds.length > 0 && 'A ban matched the details as first read',
    Notes: describeMarks(entry.marks),
  }
  return <Facts facts={facts} />
}

export function EntryScreen({ id }: Routes['Entry']): ReactNode {
  const go = useGo()
  const view = useView()
  const isSupervisor = useIsSupervisor()
  const held = view.entries.find((entry) => entry.id === id)
  const remote = useRemote(entryRoute, { params: { id } }, { enabled: !held || held.correctedAt !== null })
  const entry = held ?? remote.data
  if (!entry) {
    return (
      <Screen title="Entry">
        <LoadStatus of={remote} />
      </Screen>
    )
  }
  const { matchedBanId, dob } = entry
  const matchedBan = view.bans.find((ban) => ban.id === matchedBanId)
  const actions = (
    <>
      <Button label="Ban or warn" style={SHARE_ROW} onPress={() => go.to('New ban', { patron: patronOf(entry) })} />
      {held && <Button label="Incident" style={SHARE_ROW} onPress={() => go.to('New incident', { entryId: id })} />}
      {isSupervisor && !entry.detailsErasedAt && (
        <DialogButton label="Correct" style={SHARE_ROW}>
          {(close) => <CorrectEntryDialog entry={entry} onClose={close} />}
        </DialogButton>
      )}
    </>
  )
  return (
    <Screen title={entryName(entry)} actions={actions}>
      <Scroll>
        <Gallery
          photos={{ 'ID photo': entry.idPhotoPath, 'Face photo': entry.facePhotoPath }}
          pendingPaths={entry.pendingPhotoPaths}
        />
        <EntryFacts entry={entry} />
        {matchedBanId && <Button label="See the ban that matched" onPress={() => go.to('Ban', { id: matchedBanId })} />}
        {matchedBan && dob && <ClearNamesakeButton ban={matchedBan} patron={{ ...entry, dob }} />}
        {held?.correctedAt && <LoadStatus of={remote} />}
        <Trail corrections={remote.data?.corrections} />
      </Scroll>
    </Screen>
  )
}
