import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';

import { useTranslation } from '@/shared/i18n';
import { normalizeText } from '@/shared/lib';
import { useCatalog } from '@/shared/store';
import { createStylesHook, sizes, spacing } from '@/shared/theme';
import { AppText, Chip, ContentState, Icon, SearchModal, Touchable } from '@/shared/ui';

import { countSpeciesByGenus } from '../model';

interface GenusFilterProps {
  value: string | undefined;
  onChange: (genus: string | undefined) => void;
}

export function GenusFilter({ value, onChange }: GenusFilterProps) {
  const { t } = useTranslation('encyclopedia');
  const [isOpen, setIsOpen] = useState(false);

  function selectGenus(genus: string | undefined) {
    setIsOpen(false);
    onChange(genus);
  }

  return (
    <>
      <Chip
        testID="filter-genus"
        label={value ?? t('filters.genus')}
        trailingIcon={ChevronDown}
        isSelected={value ? true : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GenusPicker value={value} onChange={selectGenus} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function GenusPicker({ value, onChange, onClose }: GenusFilterProps & { onClose: () => void }) {
  const { t } = useTranslation('encyclopedia');
  const styles = useStyles();
  const { species } = useCatalog();
  const [query, setQuery] = useState('');
  const genera = useMemo(() => countSpeciesByGenus(species), [species]);
  const normalizedQuery = normalizeText(query);
  const options: { genus?: string; speciesCount: number }[] =
    normalizedQuery === ''
      ? [{ speciesCount: species.length }, ...genera]
      : genera.filter(({ genus }) => genus.toLowerCase().includes(normalizedQuery));

  return (
    <SearchModal
      testID="genus-picker"
      title={t('filters.genus')}
      placeholder={t('genusPlaceholder')}
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}
      data={options}
      keyExtractor={({ genus }) => genus ?? 'any'}
      ListEmptyComponent={
        <ContentState
          picture={{ icon: SearchX }}
          title={t('noGenusTitle')}
          message={t('noGenusMessage')}
        />
      }
      renderItem={({ item: { genus, speciesCount } }) => (
        <Touchable
          testID={`filter-genus-${genus ?? 'any'}`}
          role="radio"
          aria-checked={genus === value}
          onPress={() => onChange(genus)}
          style={styles.option}
        >
          <AppText variant={genus ? 'bodyItalic' : 'bodyStrong'} style={styles.name}>
            {genus ?? t('anyGenus')}
          </AppText>
          {genus === value && <Icon glyph={Check} color="accent" />}
          <AppText variant="caption" color="textSecondary">
            {t('speciesCount', { count: speciesCount })}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border
  },
  name: { flexGrow: 1 }
}));
