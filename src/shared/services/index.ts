export type * from './file-store';
export type * from './pickers';
export type * from './types';
