export { getSessionSafety } from './model/session-safety';
export { useSessionDeletion, useSessionLoading } from './state/use-session-actions';
export { SessionAnswers } from './ui/SessionAnswers';
export { SessionCard } from './ui/SessionCard';
export { NotRuledOutNotice, SessionResults } from './ui/SessionResults';
export { SpeciesSessionsSection } from './ui/SpeciesSessionsSection';
