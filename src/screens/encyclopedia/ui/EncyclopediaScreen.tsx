import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterBar, useDeferredQuery, type SpeciesFilters } from '@/features/species-search';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Screen, SearchField, TabHeader } from '@/shared/ui';

import { SpeciesList } from './SpeciesList';

export function EncyclopediaScreen() {
  const { t } = useTranslation(['encyclopedia', 'common']);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SpeciesFilters>({});
  const deferredQuery = useDeferredQuery(query);
  return (
    <Screen
      testID="encyclopedia-screen"
      header={<TabHeader title={t('common:tabs.Encyclopedia')} />}
      isScrollable={false}
    >
      <View style={styles.searchField}>
        <SearchField
          testID="species-search"
          value={query}
          placeholder={t('searchPlaceholder')}
          onChangeText={setQuery}
        />
      </View>
      <FilterBar filters={filters} onChange={setFilters} />
      <SpeciesList
        query={deferredQuery}
        filters={filters}
        onChangeQuery={setQuery}
        onChangeFilters={setFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.lg }
});
