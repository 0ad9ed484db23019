export { BatterySaverScreen } from './ui/BatterySaverScreen';
