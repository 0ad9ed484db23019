export { FeelingUnwellScreen } from './ui/FeelingUnwellScreen';
