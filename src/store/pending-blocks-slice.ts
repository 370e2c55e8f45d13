import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface BlockChange {
  blockedId: string;
  blockedName: string;
  /** False for an unblock. */
  isBlocked: boolean;
}

/** The blocks and unblocks that the server has not confirmed, at most one for each user. */
export const pendingBlocksSlice = createSlice({
  name: 'pendingBlocks',
  initialState: [] as BlockChange[],
  reducers: {
    blockChangeQueued: (state, { payload }: PayloadAction<BlockChange>) => [
      ...state.filter(({ blockedId }) => blockedId !== payload.blockedId),
      payload,
    ],
    blockChangeSettled: (state, { payload }: PayloadAction<BlockChange>) =>
      state.filter(({ blockedId, isBlocked }) => blockedId !== payload.blockedId || isBlocked !== payload.isBlocked),
  },
});

export const { blockChangeQueued, blockChangeSettled } = pendingBlocksSlice.actions;
