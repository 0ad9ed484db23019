export * from './api/poi-api';
export * from './model';
