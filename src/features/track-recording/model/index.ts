export { registerTrackTask } from '../api/track-task';
