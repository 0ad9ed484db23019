export { QuizRoundScreen } from './ui/QuizRoundScreen';
