import { getDisplayName } from '@/entities/species';
import { useLanguage } from '@/shared/i18n';
import { createStylesHook, spacing } from '@/shared/theme';
import { AppText, Row } from '@/shared/ui';

import type { SpeciesPair } from './PairCells';

/** Stays above the scrolled traits, so that a column is never read as the other species. */
export function ColumnHeadings({ pair }: { pair: SpeciesPair }) {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Row aria-hidden gap="xl" style={styles.headings}>
      {pair.map((species, index) => (
        <AppText
          key={index}
          variant="captionStrong"
          color="accent"
          numberOfLines={2}
          style={styles.name}
        >
          {getDisplayName(species, language)}
        </AppText>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  headings: {
    paddingHorizontal: spacing.lg + spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border
  },
  name: { flex: 1 }
}));
