export { countOpenMisses, getBestScore, type QuizResult } from './quiz-result';
