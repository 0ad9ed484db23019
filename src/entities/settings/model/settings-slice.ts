import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Units = 'metric' | 'imperial';

/** Stored in SQLite. */
export interface Settings {
  locationEnabled: boolean;
  internetEnabled: boolean;
  hdWifiOnly: boolean;
  units: Units;
}

const initialState: Settings = {
  locationEnabled: true,
  internetEnabled: true,
  hdWifiOnly: true,
  units: 'metric'
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload
    })
  }
});

export const { changeSettings } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
