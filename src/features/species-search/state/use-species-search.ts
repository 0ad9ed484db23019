import { useDeferredValue, useEffect, useMemo } from 'react';

import type { Species } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';

import { getSearchEntries, isSearchQuery, searchSpecies, sortSpecies } from '../model';
import type { SearchResult, SortOrder } from '../model';

const INDEX_BATCH_SIZE = 20;

export function useSortedSpecies(sortOrder: SortOrder): Species[] {
  const { species } = useCatalog();
  const language = useLanguage();
  return useMemo(() => sortSpecies(species, sortOrder, language), [species, sortOrder, language]);
}

/**
 * Returns `query` in a deferred render, so the field shows each keystroke before the list follows,
 * or an empty string while `query` is too short to filter.
 */
export function useDeferredQuery(query: string): string {
  useIncrementalIndexing();
  return useDeferredValue(isSearchQuery(query) ? query : '');
}

export function useSpeciesSearch(speciesList: Species[], query: string): SearchResult[] {
  const language = useLanguage();
  return useMemo(() => searchSpecies(speciesList, query, language), [speciesList, query, language]);
}

/** Builds the index in short tasks while the user looks at the list, before the first query. */
function useIncrementalIndexing() {
  const { species: speciesList } = useCatalog();
  const language = useLanguage();
  useEffect(() => {
    let timer = setTimeout(() => indexBatch(0));
    function indexBatch(startIndex: number) {
      const endIndex = startIndex + INDEX_BATCH_SIZE;
      for (const species of speciesList.slice(startIndex, endIndex)) {
        getSearchEntries(species, language);
      }
      if (endIndex < speciesList.length) timer = setTimeout(() => indexBatch(endIndex));
    }
    return () => clearTimeout(timer);
  }, [speciesList, language]);
}
