export * from './api/session-api';
export {
  getSessionSpeciesId,
  type IdentificationSession,
  type ListedSession
} from './model/identification-session';
export { SessionSummary } from './ui/SessionSummary';
