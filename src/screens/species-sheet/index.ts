export { SpeciesSheetScreen } from './ui/SpeciesSheetScreen';
