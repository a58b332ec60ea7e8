import { useRef } from 'react'
import { useClient, useClientState } from '../../session/client'
import type { Details, Verdict } from './check'

/** Follows bans and other doors' entries as they arrive, and keeps its identity while the verdict stands. */
export function useVerdict(localId: string, details: Details): Verdict {
  const client = useClient()
  const last = useRef<Verdict>(null)
  return useClientState(({ view }) => {
    // For an instant after saving, the patron's own entry would read as an earlier visit.
    if (last.current && (!view || view.unsentIds.has(localId))) return last.current
    const verdict = client.assess(details)
    if (!last.current || JSON.stringify(verdict) !== JSON.stringify(last.current)) last.current = verdict
    return last.current
  })
}
