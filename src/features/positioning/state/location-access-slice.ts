import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { changeSettings, selectSettings, type Settings } from '@/entities/settings';
import type { LocationAccess } from '@/shared/services';
import type { Dependencies } from '@/shared/store';

type KnownAccess = LocationAccess | 'unknown';

/** `off` is the app's own setting, which takes precedence over the phone's access. */
export type LocationStatus = KnownAccess | 'off';

export interface LocationRootState {
  settings: Settings;
  locationAccess: KnownAccess;
}

/** Reads the access, through the system prompt if `shouldPrompt`. Does nothing with location off. */
export const updateLocationAccess = createAsyncThunk<
  LocationAccess,
  { shouldPrompt: boolean },
  { extra: Dependencies }
>(
  'locationAccess/update',
  ({ shouldPrompt }, { extra: { services } }) =>
    shouldPrompt
      ? services.locationProvider.requestAccess()
      : services.locationProvider.getAccess(),
  {
    condition: (_, { getState }) => selectLocationStatus(getState() as LocationRootState) !== 'off'
  }
);

export const locationAccessSlice = createSlice({
  name: 'locationAccess',
  initialState: 'unknown' as KnownAccess,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(updateLocationAccess.fulfilled, (_access, { payload }) => payload)
      .addCase(updateLocationAccess.rejected, () => 'servicesDisabled' as const)
      .addCase(changeSettings, (access, { payload }) =>
        payload.locationEnabled === false ? 'unknown' : access
      )
});

export function selectLocationStatus(state: LocationRootState): LocationStatus {
  return selectSettings(state).locationEnabled ? state.locationAccess : 'off';
}
