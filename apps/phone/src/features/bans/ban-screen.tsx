import { type BanRecord, describeMarks, REASON_LABELS } from '@venue-door/protocol'
import { banRoute } from '@venue-door/protocol/routes/bans'
import { formatDate, formatInstant } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import type { Routes } from '../../navigation/routes'
import { guardName, useIsSupervisor, useMe, useView } from '../../session/client'
import { DeleteOwnButton } from '../../session/delete-own-button'
import { useRemote } from '../../session/use-remote'
import { Banner, Section } from '../../ui/controls'
import { Facts, Signed, Trail } from '../../ui/facts'
import { Gallery, numbered } from '../../ui/gallery'
import { LoadStatus, Screen, Scroll } from '../../ui/screen'
import { Decisions } from './decisions'

export const describeStatus = ({ status, kind }: BanRecord): string =>
  `${status[0]?.toUpperCase()}${status.slice(1)} ${kind}`

export function BanScreen({ id }: Routes['Ban']): ReactNode {
  const view = useView()
  const isSupervisor = useIsSupervisor()
  const live = view.bans.find((ban) => ban.id === id)
  const remote = useRemote(banRoute, { params: { id } }, { enabled: !view.unsentIds.has(id) })
  const ban = live ?? remote.data
  const me = useMe()
  const [openedAs] = useState(ban?.status)
  const overtakenBy = openedAs && ban?.status !== openedAs && ban?.decidedBy !== me.id && ban?.decidedBy
  if (!ban) {
    return (
      <Screen title="Ban">
        <LoadStatus of={remote} />
      </Screen>
    )
  }
  const by = (guardId: string, at: string): string => `${guardName(view, guardId)}, ${formatInstant(view.calendar, at)}`
  const facts = {
    Status: describeStatus(ban) + (view.unsentIds.has(id) ? ', not sent yet' : ''),
    Born: ban.patronDob && formatDate(ban.patronDob),
    'ID number': ban.idNumber,
    Reason: REASON_LABELS[ban.reasonCategory],
    Description: ban.description,
    Club: [ban.club, ban.state].filter(Boolean).join(', '),
    From: formatDate(ban.startsAt),
    Until: ban.endsAt ? formatDate(ban.endsAt) : 'No end',
    [ban.importId ? 'Imported by' : 'Raised by']: by(ban.raisedBy, ban.createdAt),
    'Decided by': ban.decidedBy && ban.decidedAt && by(ban.decidedBy, ban.decidedAt),
    Decision: ban.decisionNote,
    Notes: describeMarks(ban.marks),
  }
  return (
    <Screen title={ban.patronName} actions={live && isSupervisor && <Decisions ban={live} />}>
      <Banner tone="caution">
        {overtakenBy && `${guardName(view, overtakenBy)} has just decided this: it is ${ban.status}`}
      </Banner>
      <Scroll>
        <Gallery photos={numbered(ban.evidencePaths)} pendingPaths={ban.pendingPhotoPaths} />
        <Facts facts={facts} />
        {ban.clearances.length > 0 && <Section title="Not this person" />}
        {ban.clearances.map(({ fullName, dob, idNumber, clearedBy, at }) => (
          <Signed key={at} guardId={clearedBy} at={at}>{`${fullName}, born ${formatDate(dob)}, ID ${idNumber}`}</Signed>
        ))}
        <Trail corrections={remote.data?.corrections} />
        {live?.kind === 'warning' && (
          <DeleteOwnButton kind="warning" recordId={id} authorId={ban.raisedBy} createdAt={ban.createdAt} />
        )}
      </Scroll>
    </Screen>
  )
}
