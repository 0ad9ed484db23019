export { useAddSessionMutation } from './api/session-api';
export type { IdentificationSession } from './model/identification-session';
