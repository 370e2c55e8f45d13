import { useEffect, useEffectEvent, useState } from 'react';

import { type ListDefinition, PAGE_SIZE, type PagedQueryResult, useLiveQuery, usePagedQuery } from '@/api';

import { useBlocks } from './blocks';
import type { Content } from './content';

/** With a page and the post above its comments, this keeps the opening of a list within 25 documents. */
export const HIDDEN_CONTENT_LIMIT = 4;
/** Enough to fill a screen, so that the list can scroll and ask for more. */
const MIN_PAGE_ROW_COUNT = PAGE_SIZE / 2;

/**
 * Pages through `visibleContent`, newest first, with the reader's own `hiddenContent` in its place. They are two
 * queries because the rules let only its author read hidden content.
 */
export function useContentPages<Item extends Content>(
  visibleContent: ListDefinition<Item>,
  hiddenContent: ListDefinition<Item>,
): PagedQueryResult<Item> {
  const query = usePagedQuery(visibleContent);
  const hiddenItems = useLiveQuery(hiddenContent).data ?? [];
  if (!query.data || hiddenItems.length === 0) return query;

  const oldestLoadedAt = query.hasMore ? (query.data.at(-1)?.createdAt ?? 0) : 0;
  const loadedItems = [...query.data, ...hiddenItems.filter(({ createdAt }) => createdAt >= oldestLoadedAt)];
  // While an item is being hidden or restored, both queries can hold it.
  const itemsById = new Map(loadedItems.map((item) => [item.id, item]));
  return { ...query, data: [...itemsById.values()].sort((first, second) => second.createdAt - first.createdAt) };
}

/** Removes the content of blocked users from `query`, and loads further pages to make up for it. */
export function useUnblockedContent<Item extends Content>(query: PagedQueryResult<Item>): PagedQueryResult<Item> {
  const blocks = useBlocks();
  const [expectedRowCount, setExpectedRowCount] = useState(MIN_PAGE_ROW_COUNT);

  const blockedIds = new Set<string | null>(blocks.data?.map(({ blockedId }) => blockedId));
  // Nothing shows before the blocks are known, so that a blocked user's content never flashes.
  const data = blocks.data && query.data?.filter(({ authorId }) => !blockedIds.has(authorId));

  const needsNextPage = query.isLive && query.hasMore && data !== undefined && data.length < expectedRowCount;
  const loadedRowCount = query.data?.length;
  const loadNextPage = useEffectEvent(query.loadMore);
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, loadedRowCount]);

  return {
    ...query,
    data,
    error: query.error ?? blocks.error,
    retry: query.error ? query.retry : blocks.retry,
    loadMore: () => setExpectedRowCount((data?.length ?? 0) + MIN_PAGE_ROW_COUNT),
  };
}
