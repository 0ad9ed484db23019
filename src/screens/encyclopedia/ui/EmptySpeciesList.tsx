import Funnel from 'lucide-react-native/icons/funnel';
import Heart from 'lucide-react-native/icons/heart';

import { useListFavouritesQuery } from '@/entities/favourite';
import { NoMatchState, useSpeciesSearch, type SpeciesFilters } from '@/features/species-search';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { Button, ContentState, ErrorState, LoadingState } from '@/shared/ui';

export interface SpeciesListProps {
  /** Empty while the typed text is too short to filter. */
  query: string;
  filters: SpeciesFilters;
  onChangeQuery: (query: string) => void;
  onChangeFilters: (filters: SpeciesFilters) => void;
}

/** Names the cause of the empty list: the query, the absence of favourites, or the filters. */
export function EmptySpeciesList({
  query,
  filters,
  onChangeQuery,
  onChangeFilters
}: SpeciesListProps) {
  const { t } = useTranslation('encyclopedia');
  const unfilteredResults = useSpeciesSearch(useCatalog().species, query);
  const { data: favourites, isError, refetch } = useListFavouritesQuery('');

  if (unfilteredResults.length === 0) {
    return <NoMatchState query={query} onChangeQuery={onChangeQuery} />;
  }
  if (filters.isFavourite && isError) return <ErrorState onRetry={refetch} />;
  if (filters.isFavourite && !favourites) return <LoadingState />;

  const hasNoFavourites = filters.isFavourite && favourites?.length === 0;
  return (
    <ContentState
      testID={hasNoFavourites ? 'no-favourites-state' : 'filtered-out-state'}
      picture={{ icon: hasNoFavourites ? Heart : Funnel }}
      title={t(hasNoFavourites ? 'noFavouritesTitle' : 'filteredOutTitle')}
      message={t(hasNoFavourites ? 'noFavouritesMessage' : 'filteredOutMessage')}
    >
      <Button
        testID="clear-filters"
        label={t(hasNoFavourites ? 'showAll' : 'clearFilters')}
        onPress={() => onChangeFilters({})}
      />
    </ContentState>
  );
}
