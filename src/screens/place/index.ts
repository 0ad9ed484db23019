export { PlaceScreen } from './ui/PlaceScreen';
