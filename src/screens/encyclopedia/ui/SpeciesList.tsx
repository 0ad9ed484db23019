import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFavouriteIds } from '@/entities/favourite';
import {
  filterSpecies,
  LetterIndex,
  useSortedSpecies,
  useSpeciesSearch,
  type SearchResult,
  type SortOrder
} from '@/features/species-search';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, SearchResultList } from '@/shared/ui';

import { EmptySpeciesList, type SpeciesListProps } from './EmptySpeciesList';
import { SpeciesListCard } from './SpeciesListCard';

/** Memoised, so that the render of a keystroke skips it and only the deferred render reaches it. */
export const SpeciesList = memo(function SpeciesList(props: SpeciesListProps) {
  const { query, filters } = props;
  const { t } = useTranslation('encyclopedia');
  const catalog = useCatalog();
  const favouriteIds = useFavouriteIds();
  const [sortOrder, setSortOrder] = useState<SortOrder>('commonName');
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useScrollToTop(listRef);

  const sortedSpecies = useSortedSpecies(sortOrder);
  const filteredSpecies = useMemo(
    () => filterSpecies(sortedSpecies, filters, { catalog, favouriteIds }),
    [sortedSpecies, filters, catalog, favouriteIds]
  );
  const results = useSpeciesSearch(filteredSpecies, query);

  return (
    <>
      <SearchResultList
        testID="species-list"
        listRef={listRef}
        scrollKey={JSON.stringify([query, filters, sortOrder])}
        data={results}
        keyExtractor={({ species }) => species.id}
        renderItem={({ item: { species, match } }) => (
          <SpeciesListCard
            species={species}
            match={match}
            // The first line of a card shows the alphabetical order when the heading does not.
            overline={sortOrder === 'sciName' ? species.genus : species.family}
            isFavourite={favouriteIds.has(species.id)}
          />
        )}
        ListEmptyComponent={<EmptySpeciesList {...props} />}
        ListFooterComponent={
          results.length > 0 ? (
            <AppText variant="caption" color="textSecondary" isCentered style={styles.count}>
              {t('speciesCount', { count: results.length })}
            </AppText>
          ) : null
        }
      />
      {query === '' && results.length > 0 && (
        <LetterIndex
          sortedSpecies={filteredSpecies}
          sortOrder={sortOrder}
          onChangeSortOrder={setSortOrder}
          onSelectIndex={(index) => listRef.current?.scrollToIndex({ index, animated: false })}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  count: { paddingVertical: spacing.md }
});
