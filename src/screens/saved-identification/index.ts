export { SavedIdentificationScreen } from './ui/SavedIdentificationScreen';
