export { WalkScreen } from './ui/WalkScreen';
