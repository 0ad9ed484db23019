import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTranslation } from '@/shared/i18n';
import { useColors } from '@/shared/theme';

import { useHeadingSelector, type Compass } from '../state/use-compass';
import { DialFace, getCenteredViewBox } from './DialFace';
import { DialLabel } from './DialLabel';
import { DialPlot, type PlotContent } from './DialPlot';

const LETTER_INSET = 32;
const CARDINAL_POINTS = [
  { name: 'N', x: 0, y: -1 },
  { name: 'E', x: 1, y: 0 },
  { name: 'S', x: 0, y: 1 },
  { name: 'W', x: -1, y: 0 }
] as const;

export function CompassDial(props: PlotContent & { compass: Compass; size: number }) {
  const { compass, size, ...content } = props;
  const { t } = useTranslation('navigate');
  const colors = useColors();
  const { rotation } = compass;
  const hasHeading = useHeadingSelector(compass, () => true);
  const dialStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-rotation.get()}deg` }] }));
  const radius = size / 2;

  return (
    <View
      testID="compass-dial"
      accessible
      role="img"
      aria-label={t('compass.dial')}
      style={[styles.frame, { width: size, height: size, borderRadius: radius }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, dialStyle]}>
        <DialFace radius={radius} />
        {CARDINAL_POINTS.map(({ name, x, y }) => (
          <DialLabel
            key={name}
            variant="cardinal"
            text={t(`compassPoints.${name}`)}
            color={name === 'N' ? 'danger' : undefined}
            x={radius + x * (radius - LETTER_INSET)}
            y={radius + y * (radius - LETTER_INSET)}
            rotation={rotation}
          />
        ))}
        <DialPlot {...content} radius={radius} rotation={rotation} />
      </Animated.View>
      <Svg style={StyleSheet.absoluteFill} viewBox={getCenteredViewBox(radius)}>
        {hasHeading ? (
          <>
            <Path d={`M-8 ${1 - radius}h16l-8 16Z`} fill={colors.position} />
            <Path d="M0 -13L10 11L0 5L-10 11Z" fill={colors.position} stroke={colors.surface} />
          </>
        ) : (
          <Circle r={6} fill={colors.position} />
        )}
      </Svg>
    </View>
  );
}

// Clipped, because the corners of the rotating square would enlarge the scrollable area.
const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
