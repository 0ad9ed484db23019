export { QuestionsScreen } from './ui/QuestionsScreen';
