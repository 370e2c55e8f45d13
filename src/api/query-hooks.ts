import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useApi } from './context';
import {
  type DocumentDefinition,
  getCacheKey,
  getListenerKey,
  type ListDefinition,
  type QueryDefinition,
  type Row,
} from './definitions';
import type { AppError } from './errors';
import { INITIAL_STATUS } from './listener-registry';

const UNUSED_QUERY_LIFETIME_MS = 60_000;

export interface QueryResult<Data> {
  /** Undefined until the cache or the server has answered. */
  data: Data | undefined;
  /** May accompany cached `data`. */
  error: AppError | null;
  /** Whether `data` is the server's current result, as opposed to a cached one. */
  isLive: boolean;
  /** When `data` was last known to be current, in epoch milliseconds. */
  updatedAt: number | undefined;
  retry(): void;
}

export interface PagedQueryResult<Item> extends QueryResult<Item[]> {
  hasMore: boolean;
  /** Does nothing while a page is loading, or when there is no further page. */
  loadMore(): void;
}

function useListener<Data>(definition: QueryDefinition, getFallback?: () => CachedValue<Data> | undefined) {
  const { listeners } = useApi();
  const listenerKey = getListenerKey(definition);

  const acquireListener = useEffectEvent(() => (definition.isDisabled ? undefined : listeners.acquire(definition)));
  useEffect(() => acquireListener(), [listeners, listenerKey]);

  const status = useSyncExternalStore(
    listeners.statuses.subscribe,
    () => listeners.statuses.get()[listenerKey] ?? INITIAL_STATUS,
  );
  const { data, dataUpdatedAt } = useQuery<Data>({
    queryKey: getCacheKey(definition),
    queryFn: skipToken,
    gcTime: definition.isPersisted ? Infinity : UNUSED_QUERY_LIFETIME_MS,
  });

  const fallback = status.isLive ? undefined : getFallback?.();
  const latest = fallback && fallback.updatedAt > dataUpdatedAt ? fallback : { data, updatedAt: dataUpdatedAt };

  return {
    ...status,
    // The cached result is known to be wrong once the server holds a document that cannot be read.
    data: status.error?.reason === 'malformed_document' ? undefined : latest.data,
    updatedAt: latest.updatedAt || undefined,
    retry: () => listeners.restartListener(listenerKey),
    loadMore: () => listeners.loadMore(listenerKey),
  };
}

interface CachedValue<Data> {
  data: Data;
  updatedAt: number;
}

function findRowInCachedLists<Item extends Row>(
  queryClient: QueryClient,
  { scopeId, path, id }: DocumentDefinition<Item>,
): CachedValue<Item> | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [scopeId, path] })
    .flatMap(({ state }) => {
      const row: Item | undefined = Array.isArray(state.data) ? state.data.find((item) => item.id === id) : undefined;
      return row ? [{ data: row, updatedAt: state.dataUpdatedAt }] : [];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Listens to a list whose size is bounded by its filters or its `limit`. */
export function useLiveQuery<Item extends Row>(definition: ListDefinition<Item>): QueryResult<Item[]> {
  return useListener<Item[]>(definition);
}

/** Listens to the first page of an ordered list, and to further pages on `loadMore`. */
export function usePagedQuery<Item extends Row>(definition: ListDefinition<Item>): PagedQueryResult<Item> {
  return useListener<Item[]>({ ...definition, isPaged: true });
}

/**
 * Listens to one document; `data` is null when it is missing or inaccessible. Until the server answers, `data` is the
 * document's row in a cached list of the same scope, so a detail screen opens at once and offline.
 */
export function useLiveDocument<Item extends Row>(definition: DocumentDefinition<Item>): QueryResult<Item | null> {
  const queryClient = useQueryClient();
  return useListener<Item | null>(definition, () => findRowInCachedLists(queryClient, definition));
}
