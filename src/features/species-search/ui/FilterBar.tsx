import Heart from 'lucide-react-native/icons/heart';
import { ScrollView, StyleSheet } from 'react-native';

import { useAnswerLabels } from '@/entities/criterion';
import { useCurrentMonth } from '@/entities/species';
import type { Edibility } from '@/shared/content';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { Chip } from '@/shared/ui';

import { hasActiveFilter, HOST_TREE_CRITERION_ID, type SpeciesFilters } from '../model';
import { GenusFilter } from './GenusFilter';
import { OptionFilter } from './OptionFilter';

const EDIBILITIES: Edibility[] = ['edible', 'inedible', 'toxic', 'deadly', 'unknown'];

interface FilterBarProps {
  filters: SpeciesFilters;
  onChange: (filters: SpeciesFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t } = useTranslation(['encyclopedia', 'species']);
  const catalog = useCatalog();
  const currentMonth = useCurrentMonth();
  const { getAnswerLabel } = useAnswerLabels();
  const changeFilters = (changes: SpeciesFilters) => onChange({ ...filters, ...changes });

  const edibilityOptions = EDIBILITIES.filter((edibility) =>
    catalog.species.some((species) => species.edibility === edibility)
  ).map((edibility) => ({ value: edibility, label: t(`species:edibility.${edibility}`) }));
  const hostTreeOptions = catalog
    .getCriterion(HOST_TREE_CRITERION_ID)
    .answers.map((answer) => ({ value: answer.id, label: getAnswerLabel(answer) }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        testID="filter-all"
        label={t('filters.all')}
        isSelected={!hasActiveFilter(filters)}
        onPress={() => onChange({})}
      />
      <Chip
        testID="filter-favourites"
        label={t('filters.favourites')}
        icon={Heart}
        isSelected={filters.isFavourite === true}
        onPress={() => changeFilters({ isFavourite: filters.isFavourite ? undefined : true })}
      />
      <Chip
        testID="filter-in-season"
        label={t('filters.inSeason')}
        isSelected={filters.fruitingMonth !== undefined}
        onPress={() =>
          changeFilters({ fruitingMonth: filters.fruitingMonth ? undefined : currentMonth })
        }
      />
      <OptionFilter
        testID="filter-edibility"
        label={t('filters.edibility')}
        options={edibilityOptions}
        value={filters.edibility}
        onChange={(edibility) => changeFilters({ edibility })}
      />
      <GenusFilter value={filters.genus} onChange={(genus) => changeFilters({ genus })} />
      <OptionFilter
        testID="filter-host-tree"
        label={t('filters.hostTree')}
        options={hostTreeOptions}
        value={filters.hostTreeId}
        onChange={(hostTreeId) => changeFilters({ hostTreeId })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
});
