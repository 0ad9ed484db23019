export { pairPicturesByView } from './model/pair-pictures';
export { ComparedSpeciesCard, EmptySpeciesCard } from './ui/ComparedSpeciesCard';
export { TraitComparisonSections } from './ui/TraitComparisonSections';
export { ColumnHeadings } from './ui/ColumnHeadings';
