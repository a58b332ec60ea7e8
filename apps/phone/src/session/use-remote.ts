/** What only the server has. It loads again as the venue's data changes, while its screen is in sight. */
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { Unreachable } from '@venue-door/client'
import type { Route, RouteInput, RouteOutput } from '@venue-door/protocol'
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react'
import { ShownContext, useClient, useClientState } from './client'

const TYPING_PAUSE_MS = 300

export interface Loading {
  isLoading: boolean
  error: string | null
  reload(): void
}

export interface RemoteList<Item> extends Loading {
  items: readonly Item[]
  loadMore(): void
}

interface Options {
  enabled?: boolean
  /** For searches, which are audited, and for what is too heavy to load at each change. */
  loadsOnce?: boolean
  reloadGapMs?: number
}

interface Query {
  isLoading: boolean
  error: Error | null
  refetch(): unknown
}

function useLive(
  { isLoading, error, refetch }: Query,
  { enabled = true, loadsOnce = false, reloadGapMs = 1_000 }: Options,
): Loading {
  const isOnline = useClientState(({ sync }) => sync.connection === 'online')
  const version = useClientState(({ sync }) => (loadsOnce ? 0 : sync.version))
  const isLive = useContext(ShownContext) && enabled && isOnline
  const loaded = useRef({ version, atMs: -Infinity })
  const reloadIfStale = useEffectEvent(() => {
    if (loaded.current.version === version && !(error instanceof Unreachable)) return
    loaded.current = { version, atMs: performance.now() }
    refetch()
  })
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new version is what calls for a reload.
  useEffect(() => {
    if (!isLive) return
    const timer = setTimeout(reloadIfStale, Math.max(0, loaded.current.atMs + reloadGapMs - performance.now()))
    return () => clearTimeout(timer)
  }, [isLive, version])
  return { isLoading, error: error?.message ?? null, reload: () => void refetch() }
}

export function useRemote<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: Options = {},
): Loading & { data?: RouteOutput<R> } {
  const client = useClient()
  const query = useQuery({
    queryKey: [route.path, input],
    queryFn: () => client.call(route, input, { changesNothing: true }),
    enabled: options.enabled,
  })
  return { ...useLive(query, options), data: query.data as RouteOutput<R> | undefined }
}

type ItemOf<R extends Route> = RouteOutput<R> extends { items: (infer Item)[] } ? Item : never
type QueryOf<R extends Route> = RouteInput<R> extends { query: infer Sent } ? Sent : object

export function useRemoteList<R extends Route>(
  route: R,
  filter: QueryOf<R>,
  options: Options = {},
): RemoteList<ItemOf<R>> {
  const client = useClient()
  const query = useInfiniteQuery({
    queryKey: [route.path, 'pages', filter],
    queryFn: ({ pageParam: cursor }) =>
      client.call(route, { query: { ...(filter as object), cursor } } as RouteInput<R>) as Promise<{
        items: ItemOf<R>[]
        next?: string | null
      }>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    enabled: options.enabled,
  })
  return {
    ...useLive(query, options),
    items: query.data?.pages.flatMap((page) => page.items) ?? [],
    loadMore: () => query.hasNextPage && !query.isFetching && void query.fetchNextPage(),
  }
}

/** What was typed, once the typing has paused. */
export function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed])
  return settled
}
