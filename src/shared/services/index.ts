export * from './file-store';
export type * from './location-provider';
export type * from './network-monitor';
export type * from './orientation-sensors';
export * from './photo-source';
export type * from './pickers';
export type * from './tile-databases';
export type * from './types';
export { ManifestError, MAX_MANIFEST_BYTE_COUNT } from './photo-manifest';
