import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CopyableCoordinates, usePosition } from '@/features/positioning';
import { sizes, spacing } from '@/shared/theme';
import { AppText, Column } from '@/shared/ui';

import { useHeadingSelector, useIsCompassUnavailable, type Compass } from '../state/use-compass';
import { CompassDial } from './CompassDial';
import type { PlotContent } from './DialPlot';
import { useBearingFormatter } from './use-bearing-formatter';

const MIN_DIAL_SIZE = 180;
const MAX_DIAL_SIZE = 520;
const READOUT_HEIGHT = 34 + sizes.touchTarget + spacing.sm;

/** Fills the remaining height of its parent, and scrolls when the smallest dial does not fit. */
export function CompassView({ compass, ...content }: PlotContent & { compass: Compass }) {
  const [dialSize, setDialSize] = useState(MIN_DIAL_SIZE);
  return (
    <ScrollView
      testID="compass-view"
      style={styles.view}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent: { layout } }) => {
        const fittingSize = Math.min(layout.width - 2 * spacing.lg, layout.height - READOUT_HEIGHT);
        setDialSize(Math.floor(Math.max(MIN_DIAL_SIZE, Math.min(MAX_DIAL_SIZE, fittingSize))));
      }}
    >
      <HeadingReadout compass={compass} />
      <PositionReadout compass={compass} />
      <CompassDial compass={compass} size={dialSize} {...content} />
    </ScrollView>
  );
}

function HeadingReadout({ compass }: { compass: Compass }) {
  const { t } = useTranslation('navigate');
  const formatBearing = useBearingFormatter();
  const heading = useHeadingSelector(compass, (estimate) => Math.round(estimate.heading));
  const isUnavailable = useIsCompassUnavailable(compass);
  return (
    <AppText testID="heading-readout" variant="display" isCentered>
      {heading === undefined
        ? isUnavailable
          ? t('compass.northUp')
          : '—'
        : formatBearing(heading)}
    </AppText>
  );
}

function PositionReadout({ compass }: { compass: Compass }) {
  const { t } = useTranslation('navigate');
  const position = usePosition();
  const isMagneticNorth = useHeadingSelector(compass, (estimate) => !estimate.isTrueNorth);
  if (position) return <CopyableCoordinates coordinates={position} />;
  return (
    <Column style={styles.readout}>
      {isMagneticNorth && <AppText color="textSecondary">{t('compass.magneticNorth')}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm
  },
  readout: { minHeight: sizes.touchTarget, justifyContent: 'center' }
});
