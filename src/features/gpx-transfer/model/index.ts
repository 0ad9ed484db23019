export { decodeXml } from './decode-xml';
export { GPX_LIMITS, type GpxDocument, type GpxTrack } from './gpx-document';
export type { GpxError } from './gpx-error';
export { parseGpx } from './parse-gpx';
export { serializeGpx } from './serialize-gpx';
