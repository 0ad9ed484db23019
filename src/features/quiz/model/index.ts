export { findCluePhoto, findExcludingCriterion } from './clues';
export { generateQuizItems, isDangerousConfusion } from './item-generation';
export { getNextLevel, isLevelUnlocked, PASSING_SCORE, QUIZ_LEVELS, ROUND_LENGTH } from './levels';
export type { QuizLevel } from './levels';
export { drawQuestions, isAnsweredCorrectly, summarizeQuestions, type QuizQuestion } from './round';
