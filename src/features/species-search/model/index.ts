export {
  countSpeciesByGenus,
  filterSpecies,
  hasActiveFilter,
  HOST_TREE_CRITERION_ID
} from './filters';
export type { SpeciesFilters } from './filters';
export { getSearchEntries, type SearchEntry } from './search-entries';
export { isSearchQuery, searchSpecies, type SearchResult } from './search-species';
export { getFirstIndexByLetter, sortSpecies, type SortOrder } from './sorting';
export { suggestNames } from './suggest-names';
