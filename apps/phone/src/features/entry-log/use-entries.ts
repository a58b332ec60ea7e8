import { QueryClient, useInfiniteQuery } from '@tanstack/react-query'
import type { PatronEntry } from '@venue-door/protocol'
import { entriesRoute } from '@venue-door/protocol/routes/entries'
import { addDays, matchesSearch, searchTerms, searchText } from '@venue-door/rules'
import { useMemo, useState } from 'react'
import { useClient, useView } from '../../session/client'

interface Entries {
  entries: readonly PatronEntry[]
  isLoading: boolean
  error: string | null
  loadMore(): void
}

/** The last two nights come from the phone, and older ones from the server. */
export function useEntries(night: string, query: string): Entries {
  const client = useClient()
  const view = useView()
  // It goes with the screen, so one guard's pages never reach the next.
  const [cache] = useState(() => new QueryClient())
  const isHeld = night >= addDays(view.night, -1)
  const older = useInfiniteQuery(
    {
      queryKey: [night, query],
      queryFn: ({ pageParam: cursor }) => client.call(entriesRoute, { query: { night, q: query, cursor } }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
      enabled: !isHeld,
      retry: false,
      networkMode: 'always',
    },
    cache,
  )
  const held = useMemo(() => {
    const terms = searchTerms(query)
    return view.entries.filter(
      (entry) => entry.night === night && (terms.length === 0 || matchesSearch(searchText(entry), terms)),
    )
  }, [view.entries, night, query])
  return {
    entries: isHeld ? held : (older.data?.pages.flatMap((page) => page.items) ?? []),
    isLoading: older.isLoading,
    error: older.error?.message ?? null,
    loadMore: () => older.hasNextPage && !older.isFetching && void older.fetchNextPage(),
  }
}
