import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NamedPoint } from '@/entities/poi';
import { personalDataDeleted } from '@/shared/store';

/** One of the user's points, or a landmark of the map. */
export type GuidanceTarget = { poiId: string } | { landmark: NamedPoint };

/** Stored, so that the guidance survives a restart. */
export interface GuidanceState {
  target: GuidanceTarget | null;
  /** A saved track that is drawn beside the one in progress. */
  shownTrackId: string | null;
}

const initialState: GuidanceState = { target: null, shownTrackId: null };

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    changeGuidance: (state, { payload }: PayloadAction<Partial<GuidanceState>>) => ({
      ...state,
      ...payload
    })
  },
  extraReducers: (builder) => builder.addCase(personalDataDeleted, () => initialState)
});

export const { changeGuidance } = guidanceSlice.actions;
export const selectGuidance = guidanceSlice.selectSlice;
