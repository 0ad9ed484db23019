export { QuizHomeScreen } from './ui/QuizHomeScreen';
