export * from './model';
export {
  answerCriterion,
  identificationSlice,
  restoreIdentification,
  selectIdentification,
  type IdentificationState
} from './state/identification-slice';
export { useIdentificationActions } from './state/use-identification-actions';
export { useQuestionFlow } from './state/use-question-flow';
export { useSavedSessionId } from './state/use-saved-session-id';
export { AnswerGrid } from './ui/AnswerGrid';
export { CandidateRow, TopCandidateCard } from './ui/CandidateCards';
export { NotRuledOutCard } from './ui/NotRuledOutCard';
export { SaveIdentificationButton } from './ui/SaveIdentificationButton';
export { ContradictionNotice, UndersideWarning, VerdictNotice } from './ui/VerdictNotices';
