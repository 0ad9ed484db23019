export { ComparedSpeciesCard, EmptySpeciesCard } from './ui/ComparedSpeciesCard';
export { TraitComparisonSections } from './ui/TraitComparisonSections';
