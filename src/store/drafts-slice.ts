import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { membershipEnded } from './session-slice';

interface Draft {
  membershipId: string;
  /** The attachments that this draft keeps on the phone. */
  photoKeys: string[];
  values: unknown;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftSaved(state, action: PayloadAction<{ key: string; draft: Draft }>) {
      state[action.payload.key] = action.payload.draft;
    },
    draftDiscarded(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(membershipEnded, (state, action) =>
      Object.fromEntries(Object.entries(state).filter(([, draft]) => draft.membershipId !== action.payload)),
    ),
});

export const { draftSaved, draftDiscarded } = draftsSlice.actions;
