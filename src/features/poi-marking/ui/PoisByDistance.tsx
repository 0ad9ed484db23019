import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PoiSummary, sortByDistance, type Poi } from '@/entities/poi';
import { useOffsetFormatter } from '@/features/guidance';
import { useCoarsePosition } from '@/features/positioning';
import { spacing } from '@/shared/theme';
import { Card, Touchable, useBottomClearance } from '@/shared/ui';

const POSITION_STEP_M = 10;
const NO_SCROLL_ANCHORING = { disabled: true };

interface PoisByDistanceProps {
  pois: Poi[];
  header?: ReactElement;
  onSelect: (poi: Poi) => void;
  renderAction: (poi: Poi) => ReactNode;
}

/** Nearest first, or in the given order while the position is unknown. */
export function PoisByDistance({ pois, header, onSelect, renderAction }: PoisByDistanceProps) {
  const formatOffset = useOffsetFormatter();
  const paddingBottom = useBottomClearance();
  const position = useCoarsePosition(POSITION_STEP_M);
  const sortedPois = useMemo(
    () => (position ? sortByDistance(pois, position).map(({ point }) => point) : pois),
    [pois, position]
  );
  return (
    <FlashList
      data={sortedPois}
      keyExtractor={(poi) => poi.id}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      renderItem={({ item: poi }) => (
        <Card isFlush style={styles.card}>
          <Touchable testID="poi-row" onPress={() => onSelect(poi)} style={styles.content}>
            <PoiSummary
              poi={poi}
              distanceText={position ? formatOffset(position, poi) : undefined}
            />
          </Touchable>
          {renderAction(poi)}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.md
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md
  }
});
