export { measureSegments } from './track';
export type { Track, TrackPoint, TrackWithSegments } from './track';
export {
  findActiveTrack,
  findLastTrackPoint,
  insertTrack,
  insertTrackPoints,
  listTracks,
  listTrackSegments,
  updateTrack
} from '../api/track-repository';
