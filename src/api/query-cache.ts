import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services';

import { type CacheKey, PAGE_SIZE } from './definitions';

const STORAGE_KEY = 'query-cache';
/** Increase when a persisted schema changes shape; a cache of another version is discarded. */
const CACHE_VERSION = 1;
const WRITE_DELAY_MS = 500;
// A Thai character takes 3 bytes, and Android's AsyncStorage cannot read an entry over 2 MB.
const MAX_CHARACTER_COUNT = 600_000;

const storedCacheSchema = z.object({
  version: z.literal(CACHE_VERSION),
  userId: z.string(),
  entries: z.array(z.object({ key: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() })),
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Persisted entries never expire: the pickup QR must open offline after any time.
      queries: { gcTime: Infinity, structuralSharing: false, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

function serializeCache(queryClient: QueryClient, userId: string): string {
  const entries = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey, state: { data, dataUpdatedAt } }) => {
      const { isPersisted, isPaged } = (queryKey as CacheKey)[2];
      if (!isPersisted || data === undefined) return [];
      const storedData = isPaged && Array.isArray(data) ? data.slice(0, PAGE_SIZE) : data;
      return JSON.stringify({ key: queryKey, data: storedData, updatedAt: dataUpdatedAt });
    });

  // Smallest first: what does not fit is lists of long texts, not the balance or the pickup tokens.
  let characterCount = 0;
  const storedEntries = entries
    .sort((first, second) => first.length - second.length)
    .filter((entry) => (characterCount += entry.length) <= MAX_CHARACTER_COUNT);
  return `{"version":${CACHE_VERSION},"userId":${JSON.stringify(userId)},"entries":[${storedEntries.join(',')}]}`;
}

/** Copies the persisted queries of one user to storage. */
export function createCachePersister(storage: KeyValueStorage, queryClient: QueryClient) {
  let unsubscribe: (() => void) | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeCache(userId: string) {
    writeTimer = undefined;
    try {
      await storage.setItem(STORAGE_KEY, serializeCache(queryClient, userId));
    } catch (error) {
      console.warn('The query cache could not be written.', error);
    }
  }

  function stop() {
    unsubscribe?.();
    clearTimeout(writeTimer);
    writeTimer = undefined;
  }

  return {
    stop,

    async restore(userId: string) {
      try {
        const cache = storedCacheSchema.safeParse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null')).data;
        if (cache?.userId !== userId) return;
        for (const { key, data, updatedAt } of cache.entries) queryClient.setQueryData(key, data, { updatedAt });
      } catch (error) {
        console.warn('The query cache could not be read; the app starts without it.', error);
      }
    },

    start(userId: string) {
      stop();
      unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
        if (type !== 'updated' && type !== 'removed') return;
        writeTimer ??= setTimeout(() => void writeCache(userId), WRITE_DELAY_MS);
      });
    },

    async erase() {
      stop();
      queryClient.clear();
      await storage.removeItem(STORAGE_KEY);
    },
  };
}
