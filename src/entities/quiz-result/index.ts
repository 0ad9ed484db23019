export { useAddQuizResultMutation, useListQuizResultsQuery } from './api/quiz-result-api';
export * from './model';
