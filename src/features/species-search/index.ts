export { filterSpecies } from './model';
export type { SearchResult, SortOrder, SpeciesFilters } from './model';
export { useDeferredQuery, useSortedSpecies, useSpeciesSearch } from './state/use-species-search';
export { FilterBar } from './ui/FilterBar';
export { LetterIndex } from './ui/LetterIndex';
export { MatchedText } from './ui/MatchedText';
export { NoMatchState } from './ui/NoMatchState';
export { SpeciesPickerSheet } from './ui/SpeciesPickerSheet';
