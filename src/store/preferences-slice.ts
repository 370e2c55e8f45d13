import type { Locale } from '@chaikha/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';

interface PreferencesState {
  /** Null follows the phone's language. */
  locale: Locale | null;
  appearance: Appearance;
}

const initialState: PreferencesState = { locale: null, appearance: 'system' };

/** Settings of the phone rather than of the account; they survive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<PreferencesState>>) => ({ ...state, ...action.payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
