import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { selectSettings, useDistanceFormatter } from '@/entities/settings';
import { getMetersPerMercatorUnit, unprojectFromMercator } from '@/shared/geo';
import { useTranslation } from '@/shared/i18n';
import { createStylesHook, spacing } from '@/shared/theme';
import { AppText } from '@/shared/ui';

import { chooseScaleDistance } from '../model/scale-bar';
import { getWorldSize } from '../model/viewport';
import type { Camera, Viewport } from '../state/camera';

/** In dp at an integer zoom. */
const MAX_BAR_WIDTH = 80;

export function ScaleBar({ camera: { zoom }, viewport }: { camera: Camera; viewport: Viewport }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { units } = useSelector(selectSettings);
  const formatDistance = useDistanceFormatter();
  // A tenth of a degree changes the scale by under 1%, and keeps the style stable during a pan.
  const metersPerUnit = getMetersPerMercatorUnit(
    Math.round(unprojectFromMercator(viewport.pose).lat * 10) / 10
  );
  const meters = chooseScaleDistance(
    (MAX_BAR_WIDTH / getWorldSize(viewport.level)) * metersPerUnit,
    units
  );
  const widthStyle = useAnimatedStyle(() => ({
    width: Math.min(2 * MAX_BAR_WIDTH, (meters / metersPerUnit) * getWorldSize(zoom.get()))
  }));
  const distance = formatDistance(meters);
  return (
    <View
      testID="map-scale"
      accessible
      role="img"
      aria-label={t('scale', { distance })}
      style={styles.scale}
    >
      <Animated.View style={[styles.bar, widthStyle]} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {distance}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none'
  },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textPrimary }
}));
