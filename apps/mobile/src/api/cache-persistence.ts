import { CONTENT_LIFETIME_MS } from '@reach/contracts/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { deserializeCache, serializeCache } from './cache-serialization';
import { getServerTime } from './server-time';

/** Restores the stored cache of `userId`, then stores every change. Returns a function that stops the writes. */
export async function startCachePersistence(queryClient: QueryClient, userId: string): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: `query-cache.${userId}`,
    serialize: serializeCache,
    deserialize: (json) => deserializeCache(json, getServerTime()),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can still be pending at sign-out.
      setItem: (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CONTENT_LIFETIME_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  // The library removes an unreadable cache before it rejects.
  await restoration.catch(() => undefined);

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
