export { CompareScreen } from './ui/CompareScreen';
