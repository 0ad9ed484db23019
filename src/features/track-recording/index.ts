export { useFindActiveTrackQuery } from './api/recording-api';
export { recordingSlice } from './state/recording-slice';
export { useRecordingPause, useTrackRecorder } from './state/use-track-recorder';
export { RecordingStatus } from './ui/RecordingStatus';
export { TrackButton } from './ui/TrackButton';
