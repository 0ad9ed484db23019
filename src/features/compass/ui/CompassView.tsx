import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CopyableCoordinates, usePosition } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { sizes, spacing } from '@/shared/theme';
import { AppText, Column } from '@/shared/ui';

import { useHeadingSelector, useIsCompassUnavailable, type Compass } from '../state/use-compass';
import { CompassDial } from './CompassDial';
import type { PlotContent } from './DialPlot';
import { useBearingFormatter } from './use-bearing-formatter';

const MIN_DIAL_SIZE = 232;
const MAX_DIAL_SIZE = 520;

/** Grows into the free height of its parent, which must scroll when the smallest dial overflows. */
export function CompassView({ compass, ...content }: PlotContent & { compass: Compass }) {
  const [dialSize, setDialSize] = useState(MIN_DIAL_SIZE);
  return (
    <View testID="compass-view" style={styles.view}>
      <HeadingReadout compass={compass} />
      <PositionReadout compass={compass} />
      <View
        style={styles.dialArea}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden screen reports an empty layout.
          if (layout.width > 0) setDialSize(Math.floor(Math.min(layout.width, layout.height)));
        }}
      >
        {/* Out of the flow, so that the dial's size does not feed back into the measurement. */}
        <View style={styles.dial}>
          <CompassDial compass={compass} size={dialSize} {...content} />
        </View>
      </View>
    </View>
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
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm
  },
  dialArea: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minHeight: MIN_DIAL_SIZE,
    maxHeight: MAX_DIAL_SIZE
  },
  dial: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  readout: { minHeight: sizes.touchTarget, justifyContent: 'center' }
});
