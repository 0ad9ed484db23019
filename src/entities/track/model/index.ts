export { getTrackDuration, measureSegments } from './track';
export type { Track, TrackPoint, TrackWithSegments } from './track';
export {
  findActiveTrack,
  insertTrack,
  insertTrackPoints,
  listTracks,
  listTrackSegments,
  updateTrack
} from '../api/track-repository';
