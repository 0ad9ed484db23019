export {
  GPX_LIMITS,
  type GpxDocument,
  type GpxPoint,
  type GpxRoute,
  type GpxTrack,
  type GpxWaypoint
} from './gpx-document';
export type { GpxError, GpxErrorCode } from './gpx-error';
export { parseGpx } from './parse-gpx';
export { serializeGpx } from './serialize-gpx';
