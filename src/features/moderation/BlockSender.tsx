import { getBlockId } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { useEffect } from 'react';

import { useApi } from '@/api';
import { useToast } from '@/components';
import { useSession } from '@/session';
import { type BlockChange, blockChangeSettled, useClientDispatch, useClientSelector } from '@/store';

import { useStoredBlocks } from './blocks';

function BlockChangeSender({ change }: { change: BlockChange }) {
  const { firestore } = useApi();
  const { userId } = useSession();
  const { showError } = useToast();
  const dispatch = useClientDispatch();
  const { isLive } = useStoredBlocks();

  // No timeout: the SDK keeps these idempotent writes in order, and retries them until the server answers.
  const { mutate, isSuccess, isError } = useMutation({
    mutationFn({ blockedId, blockedName, isBlocked }: BlockChange) {
      const reference = doc(firestore, 'blocks', getBlockId(userId, blockedId));
      return isBlocked ? setDoc(reference, { blockerId: userId, blockedId, blockedName }) : deleteDoc(reference);
    },
    onError: showError,
  });
  useEffect(() => mutate(change), [mutate, change]);

  // Until the listener is live, the cached list lacks the change, and the blocked user's content would come back.
  const isSettled = isError || (isSuccess && isLive);
  useEffect(() => {
    if (isSettled) dispatch(blockChangeSettled(change));
  }, [isSettled, dispatch, change]);

  return null;
}

/** Writes the pending blocks and unblocks while mounted. */
export function BlockSender() {
  const changes = useClientSelector((state) => state.pendingBlocks);
  return changes.map((change) => <BlockChangeSender key={`${change.blockedId}:${change.isBlocked}`} change={change} />);
}
