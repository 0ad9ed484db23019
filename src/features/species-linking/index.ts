export { SpeciesLink } from './ui/SpeciesLink';
