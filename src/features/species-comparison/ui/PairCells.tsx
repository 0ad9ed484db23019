import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getDisplayName } from '@/entities/species';
import type { Species } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';
import { AppText, Column, Row, useIsNarrowLayout } from '@/shared/ui';

export type SpeciesPair = [Species, Species];

interface PairCellsProps {
  pair: SpeciesPair;
  /** The cell's content as text, for screen readers and for a cell without `renderCell`. */
  getText: (species: Species) => string;
  renderCell?: (species: Species) => ReactNode;
}

/** One cell for each species: in two columns, or each under its name in a narrow layout. */
export function PairCells({ pair, getText, renderCell }: PairCellsProps) {
  const language = useLanguage();
  const isNarrow = useIsNarrowLayout();
  const cells = pair.map((species, index) => {
    const name = getDisplayName(species, language);
    return (
      <Column
        key={index}
        isFlexible={!isNarrow}
        accessible
        role="group"
        aria-label={`${name}, ${getText(species)}`}
      >
        {isNarrow && (
          <AppText variant="captionStrong" color="accent">
            {name}
          </AppText>
        )}
        {renderCell?.(species) ?? <AppText>{getText(species)}</AppText>}
      </Column>
    );
  });
  return isNarrow ? (
    <Column gap="xs">{cells}</Column>
  ) : (
    <Row gap="xl" style={styles.columns}>
      {cells}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' }
});
