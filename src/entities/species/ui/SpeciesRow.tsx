import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Species } from '@/shared/content';
import { spacing } from '@/shared/theme';
import { Card, Column, Row } from '@/shared/ui';

import { SpeciesNames } from './SpeciesNames';
import { ThumbnailRow } from './ThumbnailRow';

interface SpeciesRowProps extends PropsWithChildren {
  species: Species;
  /** Shown beside the name. */
  trailing?: ReactNode;
  /** Shown under the row, across the whole card. */
  footer?: ReactNode;
  onPress: () => void;
  testID?: string;
}

/** The compact card: the thumbnail on the left, the names and `children` on the right. */
export function SpeciesRow({ species, trailing, footer, children, ...cardProps }: SpeciesRowProps) {
  return (
    <Card {...cardProps} style={styles.card}>
      <ThumbnailRow species={species}>
        <Row isWrapping style={styles.header}>
          <Column style={styles.names}>
            <SpeciesNames species={species} />
          </Column>
          {trailing}
        </Row>
        {children}
      </ThumbnailRow>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  header: { alignItems: 'flex-start', rowGap: 0 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 120 }
});
