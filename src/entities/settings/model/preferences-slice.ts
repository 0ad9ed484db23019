import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/shared/content';

/** Stored in AsyncStorage, so that they apply even when the database does not open. */
export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  hasSeenSafetyNotice: boolean;
}

const initialState: Preferences = { language: 'en', theme: 'system', hasSeenSafetyNotice: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    changePreferences: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload
    })
  }
});

export const { changePreferences } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
