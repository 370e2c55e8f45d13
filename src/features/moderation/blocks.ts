import { type Block, blockSchema, getBlockId } from '@chaikha/domain';

import { type QueryResult, useLiveQuery } from '@/api';
import { useSession } from '@/session';
import { useClientSelector } from '@/store';

/** The blocks that the server holds, without the changes that are still on their way to it. */
export function useStoredBlocks() {
  const { userId } = useSession();
  return useLiveQuery({
    scopeId: userId,
    path: 'blocks',
    name: 'all',
    filters: [['blockerId', '==', userId]],
    schema: blockSchema,
    isPersisted: true,
  });
}

/** The signed-in user's blocks by name. A block or an unblock counts from the moment that it is made, offline too. */
export function useBlocks(): QueryResult<Block[]> {
  const { userId } = useSession();
  const query = useStoredBlocks();
  const changes = useClientSelector((state) => state.pendingBlocks);
  if (!query.data) return query;

  const unchangedBlocks = query.data.filter((block) => !changes.some(({ blockedId }) => blockedId === block.blockedId));
  const addedBlocks = changes
    .filter(({ isBlocked }) => isBlocked)
    .map(({ blockedId, blockedName }) => ({
      id: getBlockId(userId, blockedId),
      blockerId: userId,
      blockedId,
      blockedName,
    }));
  const data = [...unchangedBlocks, ...addedBlocks].sort((first, second) =>
    first.blockedName.localeCompare(second.blockedName),
  );
  return { ...query, data };
}
