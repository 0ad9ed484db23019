export * from './api/track-api';
export * from './model';
