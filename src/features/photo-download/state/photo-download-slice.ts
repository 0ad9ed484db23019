import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ConnectionType } from '@/shared/services';

import type { DownloadProgress } from '../api/download-photos';
import type { DownloadPlan } from '../api/plan-download';
import type { FailureReason } from '../model/download-error';

interface PhotoDownloadState {
  connectionType: ConnectionType;
  /** The one running download. Clearing it aborts the transfer. */
  activePlan?: DownloadPlan;
  progress: DownloadProgress;
  /** Why the last download ended early; a long download outlasts the snackbar that says so. */
  lastFailure?: FailureReason | 'interrupted';
}

const initialState: PhotoDownloadState = {
  connectionType: 'offline',
  progress: { photoCount: 0, byteCount: 0 }
};

export const photoDownloadSlice = createSlice({
  name: 'photoDownload',
  initialState,
  reducers: {
    changeConnectionType(state, { payload }: PayloadAction<ConnectionType>) {
      state.connectionType = payload;
    },
    startDownload(state, { payload }: PayloadAction<DownloadPlan>) {
      if (state.activePlan) return state;
      return { ...initialState, connectionType: state.connectionType, activePlan: payload };
    },
    reportProgress(state, { payload }: PayloadAction<DownloadProgress>) {
      state.progress = payload;
    },
    endDownload(state, { payload }: PayloadAction<PhotoDownloadState['lastFailure']>) {
      state.activePlan = undefined;
      state.lastFailure = payload;
    }
  },
  selectors: {
    selectConnectionType: (state) => state.connectionType,
    selectActivePlan: (state) => state.activePlan,
    selectProgress: (state) => state.progress,
    selectLastFailure: (state) => state.lastFailure
  }
});

export const { changeConnectionType, startDownload, reportProgress, endDownload } =
  photoDownloadSlice.actions;
export const { selectConnectionType, selectActivePlan, selectProgress, selectLastFailure } =
  photoDownloadSlice.selectors;
