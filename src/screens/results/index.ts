export { ResultsScreen } from './ui/ResultsScreen';
