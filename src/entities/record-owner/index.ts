export * from './model';
export { RecordSpeciesRow, RecordThumbnail } from './ui/RecordSpecies';
export { useOwnerLabels } from './ui/use-owner-labels';
