export * from './api/session-api';
export { getSessionSpeciesId, type IdentificationSession } from './model/identification-session';
export { SessionSummary } from './ui/SessionSummary';
