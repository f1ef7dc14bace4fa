import type { Page } from '@certspar/core';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

/** What every data hook returns, and `DataView` draws. */
export interface Loadable<Data> {
  /** Stays while a reload runs or fails. */
  data: Data | undefined;
  isLoading: boolean;
  error: Error | null;
  reload(): Promise<unknown>;
}

export interface Paged<Item> extends Loadable<Item[]> {
  isLoadingMore: boolean;
  loadMore(): void;
}

interface Options {
  enabled?: boolean;
  /** Saves the reply on the device, so that it shows offline and at once after a restart. */
  keepOffline?: boolean;
  /** The same for everyone, so it outlives a sign-out. */
  isPublic?: boolean;
  /** Shows the last key's data while the next loads, as a search should. */
  keepPrevious?: boolean;
  pollMs?: number | false;
}

function useQueryOptions(queryKey: QueryKey, options: Options) {
  const { enabled = true, keepOffline, isPublic, keepPrevious, pollMs } = options;
  // A covered screen fetches nothing, and catches up when it is shown again.
  const isFocused = useIsFocused();
  return {
    queryKey,
    enabled: enabled && isFocused,
    refetchInterval: pollMs,
    meta: { keepOffline, isPublic },
    ...(keepOffline && { gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

function toLoadable<Data>(query: UseQueryResult<Data>): Loadable<Data> {
  // Another key's data may fill a short wait, but not one that lasts until the network is back.
  const data = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  return { data, isLoading: query.isLoading, error: query.error, reload: () => query.refetch() };
}

export function useServerData<Data>(
  key: QueryKey,
  load: () => Promise<Data>,
  options: Options = {},
): Loadable<Data> {
  return toLoadable(useQuery<Data>({ ...useQueryOptions(key, options), queryFn: () => load() }));
}

const joinPages = <Item>({ pages }: { pages: Page<Item>[] }) => pages.flatMap(({ items }) => items);

export function usePagedData<Item>(
  key: QueryKey,
  loadPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options: Options = {},
): Paged<Item> {
  const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    ...useQueryOptions(key, options),
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages,
  });
  return {
    ...toLoadable(query),
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
    },
  };
}
