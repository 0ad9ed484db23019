export { MapsScreen } from './ui/MapsScreen';
