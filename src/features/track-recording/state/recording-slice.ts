import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface RecordingState {
  /** Set by the battery saver. */
  isPaused: boolean;
  /** The platform refused background updates, so the screen is kept awake. */
  isForegroundOnly: boolean;
}

const initialState: RecordingState = { isPaused: false, isForegroundOnly: false };

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    changeRecording: (state, { payload }: PayloadAction<Partial<RecordingState>>) => ({
      ...state,
      ...payload
    })
  }
});

export const { changeRecording } = recordingSlice.actions;
export const selectRecording = recordingSlice.selectSlice;
