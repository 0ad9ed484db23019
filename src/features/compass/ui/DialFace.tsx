import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { toRadians } from '@/shared/geo';
import { useColors } from '@/shared/theme';

import { RING_COUNT } from '../model/plot';

/** Width of the band that holds the ticks and the cardinal letters. */
export const BEZEL_WIDTH = 46;

export function getCenteredViewBox(radius: number): string {
  return `${-radius} ${-radius} ${2 * radius} ${2 * radius}`;
}

function createTickPath(radius: number, stepDegrees: number, length: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const angle = toRadians(index * stepDegrees);
    const formatPoint = (distance: number) =>
      `${(distance * Math.sin(angle)).toFixed(1)} ${(distance * Math.cos(angle)).toFixed(1)}`;
    return `M${formatPoint(radius - 6)}L${formatPoint(radius - 6 - length)}`;
  }).join('');
}

/** The disc, the ticks and the range rings, which never change with the position. */
export const DialFace = memo(function DialFace({ radius }: { radius: number }) {
  const colors = useColors();
  return (
    <Svg style={StyleSheet.absoluteFill} viewBox={getCenteredViewBox(radius)}>
      <Circle r={radius - 1} fill={colors.surface} stroke={colors.border} />
      <Path d={createTickPath(radius, 5, 6)} stroke={colors.textSecondary} opacity={0.6} />
      <Path d={createTickPath(radius, 30, 12)} stroke={colors.textSecondary} strokeWidth={2} />
      {Array.from({ length: RING_COUNT }, (_, index) => (
        <Circle
          key={index}
          r={((radius - BEZEL_WIDTH) * (index + 1)) / RING_COUNT}
          fill="none"
          stroke={colors.border}
        />
      ))}
    </Svg>
  );
});
