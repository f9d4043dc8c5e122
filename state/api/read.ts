/** Reading endpoints through the cache. A query's key starts with its endpoint's path. */
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import type { ArgsOf, Endpoint, OutputOf, Page } from '../../core/api/endpoint';
import { SAVED_FOR_MS } from '../cache';
import { hasCode, useCall } from './send';

export interface Reading<T> {
  data: T | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface PagedReading<Item> extends Reading<Item[]> {
  /** Absent once the last page is in. */
  loadMore?(): void;
}

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the answer on the phone. */
  saved?: boolean;
  /** Shows the last answer while the one for new arguments loads. */
  keepLast?: boolean;
  /** Gives no data while a newer answer is on its way. An editor must not start from an old copy. */
  fresh?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number;
}

export const keyOf = <E extends Endpoint>(endpoint: E, args?: ArgsOf<E>): QueryKey =>
  args ? [endpoint.path, args] : [endpoint.path];

const toQueryOptions = ({ saved, keepLast, ...rest }: ReadOptions): object => ({
  ...rest,
  ...(saved && { meta: { saved }, gcTime: SAVED_FOR_MS }),
  ...(keepLast && { placeholderData: keepPreviousData }),
});

/** The data is of a thing that is gone, or answers an earlier search while this one waits offline. */
const isMisleading = (query: UseQueryResult): boolean =>
  hasCode(query.error, 'not_found') || (query.isPlaceholderData && query.isPaused);

export function useRead<E extends Endpoint>(
  endpoint: E,
  args: ArgsOf<E>,
  options: ReadOptions = {},
): Reading<OutputOf<E>> {
  const call = useCall();
  const query = useQuery({
    queryKey: keyOf(endpoint, args),
    queryFn: (): Promise<unknown> => call(endpoint, args),
    ...toQueryOptions(options),
  });
  const data = isMisleading(query) || (options.fresh && query.isFetching) ? undefined : query.data;
  return {
    data: data as OutputOf<E> | undefined,
    refetch: query.refetch,
    // A getter, so that a failure renders only the components that show it.
    get error() {
      return query.error;
    },
  };
}

type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

/** Someone who has scrolled far would lose their place to a reload. */
const nearItsTop = ({ state }: Query): boolean =>
  ((state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 0) <= 2;

/** Reads a list, a page at a time, and again when its screen comes back to the front. */
export function useReadList<E extends Endpoint>(
  endpoint: E,
  args: ArgsOf<E>,
  options: ReadOptions = {},
): PagedReading<ItemOf<E>> {
  const call = useCall();
  const cache = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const old = {
        queryKey: keyOf(endpoint),
        type: 'active',
        stale: true,
        fetchStatus: 'idle',
      } as const;
      void cache.refetchQueries({ ...old, predicate: nearItsTop });
    }, [cache, endpoint]),
  );
  const query = useInfiniteQuery({
    queryKey: keyOf(endpoint, args),
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { ...args, input: Object.assign({ cursor }, args.input) }) as Promise<
        Page<ItemOf<E>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...toQueryOptions(options),
  });
  const pages = isMisleading(query) ? undefined : query.data?.pages;
  return {
    data: useMemo(() => pages?.flatMap(({ items }) => items), [pages]),
    error: query.error,
    refetch: query.refetch,
    loadMore: query.hasNextPage
      ? () => void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
      : undefined,
  };
}
