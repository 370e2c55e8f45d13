import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorReason } from '@/api';

import { membershipEnded } from './session-slice';

export interface QueuedMessage {
  /** Becomes the message's document id. */
  id: string;
  chatId: string;
  membershipId: string;
  text: string;
  photoKeys: string[];
  queuedAt: number;
  /** Set when the server has refused the message, which then waits for Retry or Delete. */
  refusalReason: ErrorReason | null;
}

/** Chat messages that the server has not confirmed, oldest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as QueuedMessage[],
  reducers: {
    /** Queuing an id again, as Retry does, moves that message to the end. */
    messageQueued: (state, { payload }: PayloadAction<Omit<QueuedMessage, 'refusalReason'>>) => [
      ...state.filter(({ id }) => id !== payload.id),
      { ...payload, refusalReason: null },
    ],
    messageRefused(state, action: PayloadAction<{ id: string; reason: ErrorReason }>) {
      const message = state.find(({ id }) => id === action.payload.id);
      if (message) message.refusalReason = action.payload.reason;
    },
    messageDequeued: (state, action: PayloadAction<string>) => state.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) =>
    builder.addCase(membershipEnded, (state, action) =>
      state.filter(({ membershipId }) => membershipId !== action.payload),
    ),
});

export const { messageQueued, messageRefused, messageDequeued } = outboxSlice.actions;
