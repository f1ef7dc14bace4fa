import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, removeOldestQuery } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { deviceStorage } from './deviceStorage';
import { isPassingFault } from './http';

// These are only copies of the server's replies, so a new version simply discards the old ones.
const REPLY_FORMAT_VERSION = '1';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 2_000,
      retry: (failures, error) => failures < 1 && isPassingFault(error),
      retryDelay: 500,
    },
    // A save made offline fails at once and says so, instead of going out at some later time.
    mutations: { networkMode: 'always' },
  },
});

/** Loads the replies marked `keepOffline` from the device, and saves them as they change. */
export function keepRepliesOnDevice(): { restored: Promise<void>; stop(): void } {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: deviceStorage,
      key: 'certspar.replies',
      throttleTime: 250,
      retry: removeOldestQuery,
    }),
    buster: REPLY_FORMAT_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keepOffline && state.data),
    },
  });
  return { restored, stop };
}
