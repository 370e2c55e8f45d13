import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type PromptName = 'notificationPermission' | 'communityGuidelines';

/** The one-time prompts that the signed-in user has answered on this phone. */
export const promptsSlice = createSlice({
  name: 'answeredPrompts',
  initialState: {} as Partial<Record<PromptName, true>>,
  reducers: {
    promptAnswered(state, action: PayloadAction<PromptName>) {
      state[action.payload] = true;
    },
  },
});

export const { promptAnswered } = promptsSlice.actions;
