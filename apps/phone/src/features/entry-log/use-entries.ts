import type { PatronEntry } from '@venue-door/protocol'
import { entriesRoute } from '@venue-door/protocol/routes/entries'
import { addDays } from '@venue-door/rules'
import { useMemo } from 'react'
import { useView } from '../../session/client'
import { type RemoteList, useRemoteList, useSettled } from '../../session/use-remote'
import { useSearch } from '../../session/use-search'

const itself = (entry: PatronEntry): PatronEntry => entry

export function useHeldEntries(night: string, query: string): readonly PatronEntry[] {
  const { entries } = useView()
  return useSearch(
    useMemo(() => entries.filter((entry) => entry.night === night), [entries, night]),
    query,
    itself,
  )
}

/** The last two nights come from the phone, and older ones from the server. */
export function useEntries(night: string, query: string): readonly PatronEntry[] | RemoteList<PatronEntry> {
  const isHeld = night >= addDays(useView().night, -1)
  const q = useSettled(query)
  const older = useRemoteList(entriesRoute, { night, q }, { enabled: !isHeld, loadsOnce: q !== '' })
  const held = useHeldEntries(night, query)
  return isHeld ? held : older
}
