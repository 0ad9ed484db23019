export { LostScreen } from './ui/LostScreen';
