import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeciesRow } from '@/entities/species';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { SearchModal } from '@/shared/ui';

import { useDeferredQuery, useSortedSpecies, useSpeciesSearch } from '../state/use-species-search';
import { MatchedText } from './MatchedText';
import { NoMatchState } from './NoMatchState';

interface SpeciesPickerSheetProps {
  isOpen: boolean;
  /** Followed by a call to `onClose`. */
  onSelect: (speciesId: string) => void;
  onClose: () => void;
}

export function SpeciesPickerSheet({ isOpen, ...handlers }: SpeciesPickerSheetProps) {
  return isOpen ? <SpeciesPicker {...handlers} /> : null;
}

function SpeciesPicker({ onSelect, onClose }: Omit<SpeciesPickerSheetProps, 'isOpen'>) {
  const { t } = useTranslation('encyclopedia');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredQuery(query);
  const results = useSpeciesSearch(useSortedSpecies('commonName'), deferredQuery);

  function selectSpecies(speciesId: string) {
    onSelect(speciesId);
    onClose();
  }

  return (
    <SearchModal
      testID="species-picker"
      title={t('pickerTitle')}
      placeholder={t('searchPlaceholder')}
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}
      data={results}
      keyExtractor={({ species }) => species.id}
      ListEmptyComponent={<NoMatchState query={deferredQuery} onChangeQuery={setQuery} />}
      renderItem={({ item: { species, match } }) => (
        <View style={styles.item}>
          <SpeciesRow
            testID={`pick-${species.id}`}
            species={species}
            onPress={() => selectSpecies(species.id)}
          >
            <MatchedText match={match} />
          </SpeciesRow>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm }
});
