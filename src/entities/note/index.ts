export * from './api/note-api';
export * from './model';
