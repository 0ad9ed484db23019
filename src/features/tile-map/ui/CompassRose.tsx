import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTranslation } from '@/shared/i18n';
import { createStylesHook, radii, sizes, useColors } from '@/shared/theme';

import { useHeadingStyle } from './position-markers';

const SIZE = sizes.touchTarget;

/** The map is always north up, so the rose is fixed and the arc on its rim shows the heading. */
export const CompassRose = memo(function CompassRose({
  heading
}: {
  heading: SharedValue<number | null>;
}) {
  const { t } = useTranslation('map');
  const colors = useColors();
  const styles = useStyles();
  const headingStyle = useHeadingStyle(heading);
  return (
    <View testID="map-rose" accessible role="img" aria-label={t('northUp')} style={styles.rose}>
      <Svg width={SIZE} height={SIZE}>
        <Path d="M10 22L22 19L34 22L22 25ZM17 22H27L22 37Z" fill={colors.textSecondary} />
        <Path d="M17 22H27L22 7Z" fill={colors.danger} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, headingStyle]}>
        <Svg width={SIZE} height={SIZE}>
          <Path
            d="M14 3.7A20 20 0 0 1 30 3.7"
            fill="none"
            stroke={colors.position}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  rose: {
    width: SIZE,
    height: SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`
  }
}));
