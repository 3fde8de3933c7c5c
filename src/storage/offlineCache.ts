import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydrateOptions } from '@tanstack/react-query';
import { type Persister, persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { hasErrorCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import type { Crypto } from '@/services/crypto';

import { serializeCache } from './serializeCache';

export const CACHE_STORAGE_KEY = 'offlineCache';

const dehydrateOptions: DehydrateOptions = {
  // The default skips a query whose refetch failed, so one offline launch would empty the cache.
  shouldDehydrateQuery: ({ state, meta }) =>
    state.data !== undefined &&
    meta?.isPersisted !== false &&
    !hasErrorCode(state.error, 'not_found'),
  shouldDehydrateMutation: () => false,
};

let openCache: { persister: Persister; unsubscribe: () => void } | null = null;

/** The first tab is always mounted, so its queries are among these. */
function listActiveQueryHashes(): string[] {
  return queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .map(({ queryHash }) => queryHash);
}

/** Fills the query client from the encrypted cache, and from then on writes its changes back. */
export async function openOfflineCache(crypto: Crypto, cacheKey: string): Promise<void> {
  closeOfflineCache();
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: CACHE_STORAGE_KEY,
    serialize: (client) =>
      crypto.encryptText(serializeCache(client, listActiveQueryHashes()), cacheKey),
    deserialize: async (ciphertext) => JSON.parse(await crypto.decryptText(ciphertext, cacheKey)),
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    dehydrateOptions,
    maxAge: Infinity,
    // Another version of the app may expect other response shapes.
    buster: Constants.expoConfig?.version,
  });
  openCache = { persister, unsubscribe };
  // On failure the library has already deleted the unreadable cache, and screens fetch again.
  await restoration.catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Stops writing changes and keeps the stored cache. */
export function closeOfflineCache(): void {
  openCache?.unsubscribe();
  openCache = null;
}

/** Deletes the stored cache and cancels any write that is still queued. */
export async function deleteOfflineCache(): Promise<void> {
  const persister = openCache?.persister;
  closeOfflineCache();
  await (persister ? persister.removeClient() : AsyncStorage.removeItem(CACHE_STORAGE_KEY));
}
