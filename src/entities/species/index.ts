export * from './model';
export { EdibilityBadge } from './ui/EdibilityBadge';
export { SafetyWarning } from './ui/SafetyWarning';
export { SpeciesCard } from './ui/SpeciesCard';
export { SpeciesName, SpeciesNames } from './ui/SpeciesNames';
export { SpeciesRow } from './ui/SpeciesRow';
export { SpeciesThumbnail } from './ui/SpeciesThumbnail';
