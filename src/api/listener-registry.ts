import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { Backend } from '@/services';

import { getCacheKey, getListenerKey, type QueryDefinition, type Row } from './definitions';
import { type AppError, convertToAppError } from './errors';
import { createObservable } from './observable';
import { listenToDocument, listenToList, type SnapshotListener, type SnapshotObserver } from './snapshot-listeners';

export interface ListenerStatus {
  /** Whether the data is the server's current result, as opposed to a cached one. */
  isLive: boolean;
  hasMore: boolean;
  error: AppError | null;
}

export const INITIAL_STATUS: ListenerStatus = { isLive: false, hasMore: false, error: null };

interface Entry {
  definition: QueryDefinition;
  referenceCount: number;
  listener?: SnapshotListener;
}

/** Keeps the identity of unchanged rows even when they move, so that memoised row components do not render again. */
function reuseUnchangedRows(previous: unknown, next: Row[] | Row | null) {
  if (!Array.isArray(previous) || !Array.isArray(next)) return replaceEqualDeep(previous, next);
  const previousById = new Map<string, Row>(previous.map((row) => [row.id, row]));
  const rows = next.map((row) => replaceEqualDeep(previousById.get(row.id), row));
  return rows.length === previous.length && rows.every((row, index) => row === previous[index]) ? previous : rows;
}

/** Runs one reference-counted Firestore listener per definition, and writes its results to the query cache. */
export function createListenerRegistry(backend: Backend, queryClient: QueryClient) {
  const entries = new Map<string, Entry>();
  const statuses = createObservable<Record<string, ListenerStatus>>({});

  function updateStatus(key: string, change: Partial<ListenerStatus>) {
    const previous = statuses.get()[key] ?? INITIAL_STATUS;
    statuses.set({ ...statuses.get(), [key]: replaceEqualDeep(previous, { ...previous, ...change }) });
  }

  function createObserver(key: string, definition: QueryDefinition): SnapshotObserver {
    const cacheKey = getCacheKey(definition);
    return {
      onData(data, hasMore) {
        queryClient.setQueryData(cacheKey, (previous: unknown) => reuseUnchangedRows(previous, data));
        updateStatus(key, { isLive: true, hasMore, error: null });
      },
      onDisconnect() {
        if (!statuses.get()[key]?.isLive) return;
        // The data was current until this moment, which is the time that the Offline banner shows.
        queryClient.setQueryData(cacheKey, (previous: unknown) => previous);
        updateStatus(key, { isLive: false });
      },
      onError: (error) => updateStatus(key, { isLive: false, error: convertToAppError(error) }),
    };
  }

  async function startListener(key: string, entry: Entry) {
    await backend.auth.authStateReady();
    if (entries.get(key) !== entry || !backend.auth.currentUser) return;

    const { definition } = entry;
    const observer = createObserver(key, definition);
    entry.listener?.stop();
    entry.listener =
      'id' in definition
        ? listenToDocument(backend.firestore, definition, observer)
        : listenToList(backend.firestore, definition, observer);
  }

  function removeEntry(key: string, entry: Entry) {
    if (entries.get(key) !== entry) return;
    entry.listener?.stop();
    entries.delete(key);
    const { [key]: _removedStatus, ...otherStatuses } = statuses.get();
    statuses.set(otherStatuses);
  }

  function restartListener(key: string) {
    const entry = entries.get(key);
    if (!entry) return;
    updateStatus(key, INITIAL_STATUS);
    void startListener(key, entry);
  }

  return {
    statuses,
    restartListener,

    /** Returns the function that releases this reference. */
    acquire(definition: QueryDefinition): () => void {
      const key = getListenerKey(definition);
      const entry = entries.get(key) ?? { definition, referenceCount: 0 };
      entries.set(key, entry);
      if (++entry.referenceCount === 1) void startListener(key, entry);
      return () => {
        if (--entry.referenceCount === 0) removeEntry(key, entry);
      };
    },

    loadMore: (key: string) => entries.get(key)?.listener?.loadMore?.(),

    restartFailedListeners() {
      for (const [key, status] of Object.entries(statuses.get())) if (status.error) restartListener(key);
    },

    /** Stops every listener at once, so that none writes to the cache after a sign-out has erased it. */
    stopAll: () => entries.forEach((entry, key) => removeEntry(key, entry)),
  };
}

export type ListenerRegistry = ReturnType<typeof createListenerRegistry>;
