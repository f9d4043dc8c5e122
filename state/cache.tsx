/** The cache of server answers. Those marked `saved` stay on the phone for offline and cold starts. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientOptions,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { DAY } from '../core/time';

/** As long as a forecast's hours last. */
export const SAVED_FOR_MS = 8 * DAY;

const NOTHING_SAVED: PersistedClient = {
  timestamp: 0,
  buster: '',
  clientState: { queries: [], mutations: [] },
};

function checksum(text: string): string {
  let sum = 0;
  for (let index = 0; index < text.length; index++)
    sum = (Math.imul(sum, 31) + text.charCodeAt(index)) | 0;
  return String(sum);
}

/** Of a paged list, only the first page is saved. */
function trimmed(data: unknown): unknown {
  const { pages } = data as Partial<InfiniteData<unknown>>;
  return pages ? { pages: pages.slice(0, 1), pageParams: [null] } : data;
}

function serialize({ clientState, ...rest }: PersistedClient): string {
  // An answer is still worth having when its latest refetch failed.
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: trimmed(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  const json = JSON.stringify({ ...rest, clientState: { queries, mutations: [] } });
  return `${checksum(json)} ${json}`;
}

/** A damaged cache is dropped here, before a screen can stumble over it. */
function deserialize(stored: string): PersistedClient {
  const json = stored.slice(stored.indexOf(' ') + 1);
  return json && stored.startsWith(`${checksum(json)} `) ? JSON.parse(json) : NOTHING_SAVED;
}

const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'answers.v1',
    serialize,
    deserialize,
  }),
  maxAge: SAVED_FOR_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: SAVED_FOR_MS } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.saved === true &&
      state.data !== undefined &&
      Date.now() - state.dataUpdatedAt < SAVED_FOR_MS,
  },
};

export function CacheProvider({ children }: { children: ReactNode }): ReactNode {
  // A failure shows at once, with Retry. Returning to the app or to the network retries too.
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: { staleTime: 15_000, retry: false } } }),
  );
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
