import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { radii, sizes, useColors } from '@/shared/theme';

const NOTCH_GAP = 6;
const SHOULDER_WIDTH = 12;

/** The rounded bar, with a notch around the raised centre button. */
export const TabBarBackground = memo(function TabBarBackground({
  width,
  buttonSize
}: {
  width: number;
  buttonSize: number;
}) {
  const colors = useColors();
  const top = sizes.tabBarRise;
  const bottom = top + sizes.tabBarHeight;
  const corner = radii.card;
  const centerX = width / 2;
  const centerY = buttonSize / 2;
  const notchRadius = buttonSize / 2 + NOTCH_GAP;
  const shoulderY = top + SHOULDER_WIDTH;
  const halfChord = Math.sqrt(notchRadius ** 2 - (shoulderY - centerY) ** 2);

  const outline = [
    `M ${corner} ${top}`,
    `H ${centerX - halfChord - SHOULDER_WIDTH}`,
    `Q ${centerX - halfChord - 2} ${top} ${centerX - halfChord} ${shoulderY}`,
    `A ${notchRadius} ${notchRadius} 0 0 0 ${centerX + halfChord} ${shoulderY}`,
    `Q ${centerX + halfChord + 2} ${top} ${centerX + halfChord + SHOULDER_WIDTH} ${top}`,
    `H ${width - corner} Q ${width} ${top} ${width} ${top + corner}`,
    `V ${bottom - corner} Q ${width} ${bottom} ${width - corner} ${bottom}`,
    `H ${corner} Q 0 ${bottom} 0 ${bottom - corner}`,
    `V ${top + corner} Q 0 ${top} ${corner} ${top} Z`
  ].join(' ');

  return (
    <Svg
      width={width}
      height={bottom + NOTCH_GAP}
      viewBox={`0 ${-NOTCH_GAP} ${width} ${bottom + NOTCH_GAP}`}
      style={styles.background}
    >
      <Circle cx={centerX} cy={centerY} r={notchRadius} fill={colors.background} />
      <Path d={outline} fill={colors.brand} />
    </Svg>
  );
});

/** Fades out the content that scrolls under the bar. */
export const TabBarFade = memo(function TabBarFade({ height }: { height: number }) {
  const { background } = useColors();
  return (
    <Svg width="100%" height={height} style={styles.background}>
      <Defs>
        <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={background} stopOpacity={0} />
          <Stop offset="0.45" stopColor={background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
    </Svg>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' }
});
