import { COMMAND_DATA, describeMarks, type Incident, involvedIn, markedAs, signOffBy } from '@venue-door/protocol'
import { incidentRoute } from '@venue-door/protocol/routes/earlier'
import { entryRoute } from '@venue-door/protocol/routes/entries'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { type Routes, useGo } from '../../navigation/routes'
import { guardName, useClient, useMe, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { useRemote } from '../../session/use-remote'
import { Banner, Button, Row, Section } from '../../ui/controls'
import { DialogButton } from '../../ui/dialog'
import { Facts, Signed } from '../../ui/facts'
import { Gallery, numbered } from '../../ui/gallery'
import { Prompt } from '../../ui/prompt'
import { LoadStatus, Rows, Screen, Scroll, SHARE_ROW } from '../../ui/screen'
import { patronOf } from '../bans/patron-of'
import { incidentTitle } from './incidents-screen'
import { awaitsSignOff } from './sign-off'

function Patrons({ incident }: { incident: Incident }): ReactNode {
  const client = useClient()
  const go = useGo()
  const { entries } = useView()
  async function requestBan({ entryId, fullName }: Incident['patrons'][number]): Promise<void> {
    const held = entries.find(({ id }) => id === entryId)
    const entry =
      held ?? (entryId ? await client.call(entryRoute, { params: { id: entryId } }).catch(() => null) : null)
    const patron = entry ? patronOf(entry) : { fullName }
    go.to('New ban', {
      patron: { ...patron, photos: [...(patron.photos ?? []), ...incident.photoPaths] },
      description: incident.description,
    })
  }
  if (incident.patrons.length === 0) return null
  return (
    <>
      <Section title="Patrons" />
      <Rows>
        {incident.patrons.map((patron) => (
          <Row
            key={patron.entryId ?? patron.fullName}
            title={patron.fullName}
            end={<Button label="Request a ban" onPress={() => requestBan(patron)} />}
          />
        ))}
      </Rows>
    </>
  )
}

export function IncidentScreen({ id }: Routes['Incident']): ReactNode {
  const client = useClient()
  const view = useView()
  const me = useMe()
  const { run, error } = useAction()
  const held = view.incidents.find((other) => other.id === id)
  const remote = useRemote(incidentRoute, { params: { id } }, { enabled: !held })
  const incident = held ?? remote.data
  if (!incident) {
    return (
      <Screen title="Incident">
        <LoadStatus of={remote} />
      </Screen>
    )
  }
  const signOffs = involvedIn(incident).map((guardId) => {
    const signOff = signOffBy(incident, guardId)
    return `${guardName(view, guardId)}: ${signOff ? `signed ${formatInstant(view.calendar, signOff.at)}${markedAs(signOff)}` : 'not signed'}`
  })
  const facts = {
    Time: formatInstant(view.calendar, incident.happenedAt),
    Place: incident.place,
    'What happened': incident.description,
    'Action taken': incident.actionTaken,
    Guards: signOffs.join('\n'),
    Notes: describeMarks(incident.marks),
  }
  const notes = incident.additions.filter(({ kind }) => kind === 'note')
  const addNote = (text: string): Promise<void> =>
    client.submit({ localId: client.newId(), type: 'incident.note', data: { recordId: id, text } })
  const signOff = (): Promise<void> =>
    client.submit({ localId: client.newId(), type: 'incident.signOff', data: { recordId: id } })
  const actions = (
    <>
      <DialogButton label="Add a note" style={SHARE_ROW}>
        {(close) => (
          <Prompt
            title="Add to this incident"
            label="Note"
            multiline
            schema={COMMAND_DATA['incident.note'].shape.text}
            submitLabel="Add note"
            onSubmit={addNote}
            onClose={close}
          />
        )}
      </DialogButton>
      {awaitsSignOff(incident, me.id) && (
        <Button label="Sign off" tone="sign" style={SHARE_ROW} onPress={() => run(signOff)} />
      )}
    </>
  )
  return (
    <Screen title={incidentTitle(incident)} actions={actions}>
      <Scroll>
        <Facts facts={facts} />
        <Gallery photos={numbered(incident.photoPaths)} pendingPaths={incident.pendingPhotoPaths} />
        <Patrons incident={incident} />
        {notes.length > 0 && <Section title="Added later" />}
        {notes.map((note) => (
          <Signed key={note.id} guardId={note.guardId} at={note.at}>
            {note.text + markedAs(note)}
          </Signed>
        ))}
      </Scroll>
      <Banner tone="stop">{error}</Banner>
    </Screen>
  )
}
