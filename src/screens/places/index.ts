export { PlacesScreen } from './ui/PlacesScreen';
