export type * from './file-store';
export type * from './location-provider';
export type * from './orientation-sensors';
export type * from './pickers';
export type * from './types';
export { TRANSFER_DIRECTORY } from './file-store';
