export {
  FIRST_CRITERION_ID,
  getApplicableAnswers,
  getApplicableCriteria,
  getUnaskedCriteria,
  isOutOfScope,
  UNKNOWN_ANSWER_ID,
  type Answers
} from './answers';
export { getDistinction } from './distinction';
export { planNextQuestion, type QuestionPlan } from './question-selection';
export { getTopCandidates, type Candidate } from './ranking';
export { getResults, type Results } from './results';
export { getTraitColumn } from './trait-columns';
