import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useSelector } from 'react-redux';

import { sortByDistance, type NamedPoint } from '@/entities/poi';
import { selectSettings, useDistanceFormatter } from '@/entities/settings';
import { useCoarsePosition, usePosition } from '@/features/positioning';
import { getDistanceMeters, type Coordinates } from '@/shared/geo';
import { useColors } from '@/shared/theme';

import {
  chooseRingStep,
  createTrackPath,
  decimateSegments,
  positionRingLabel,
  projectAround,
  RING_COUNT,
  selectLabelledMarkers
} from '../model/plot';
import { BEZEL_WIDTH, getCenteredViewBox } from './DialFace';
import { DialLabel } from './DialLabel';

const MAX_TRACK_POINT_COUNT = 400;
const MAX_MARKER_COUNT = 30;
const MAX_LABEL_COUNT = 4;
const MAX_RANGE_WITHOUT_TARGET_M = 3000;
const SORT_STEP_M = 50;
const MARKER_MARGIN = 10;

export interface PlotContent {
  points: NamedPoint[];
  target?: NamedPoint;
  trackSegments: Coordinates[][];
}

type DialPlotProps = PlotContent & { radius: number; rotation: SharedValue<number> };

/** The points and the track around the position, to scale and north up. */
export function DialPlot({ points, target, trackSegments, radius, rotation }: DialPlotProps) {
  const colors = useColors();
  const formatDistance = useDistanceFormatter();
  const { units } = useSelector(selectSettings);
  const position = usePosition();
  const sortOrigin = useCoarsePosition(SORT_STEP_M) ?? position;
  const nearestPoints = useMemo(
    () => (sortOrigin ? sortByDistance(points, sortOrigin).slice(0, MAX_MARKER_COUNT) : []),
    [points, sortOrigin]
  );
  const segments = useMemo(
    () => decimateSegments(trackSegments, MAX_TRACK_POINT_COUNT),
    [trackSegments]
  );
  if (!position) return null;

  const labelledPoints = nearestPoints.slice(0, MAX_LABEL_COUNT).map(({ point }) => point);
  const rangeM = target
    ? getDistanceMeters(position, target)
    : [...labelledPoints, ...segments.flat()]
        .map((point) => getDistanceMeters(position, point))
        .filter((distanceM) => distanceM <= MAX_RANGE_WITHOUT_TARGET_M)
        .reduce((maxM, distanceM) => Math.max(maxM, distanceM), 0);
  const ringStepM = chooseRingStep(rangeM, units);
  const plotRadius = radius - BEZEL_WIDTH;
  const pixelsPerMeter = plotRadius / (ringStepM * RING_COUNT);

  const targetOffset = target && projectAround(position, target, pixelsPerMeter);
  const markers = nearestPoints
    .filter(({ point }) => point !== target)
    .map(({ point }) => ({ name: point.name, ...projectAround(position, point, pixelsPerMeter) }))
    .filter(({ x, y }) => Math.hypot(x, y) <= plotRadius);
  const labels = selectLabelledMarkers(markers.slice(0, MAX_LABEL_COUNT));
  const rangeLabel = {
    name: formatDistance(2 * ringStepM),
    ...positionRingLabel(
      2 * ringStepM * pixelsPerMeter,
      targetOffset ? [...markers, targetOffset] : markers
    )
  };

  const clipRadius = plotRadius + MARKER_MARGIN;
  return (
    <>
      {/* Under the plot, so that no label hides the track. */}
      {[rangeLabel, ...labels].map(({ name, x, y }, index) => (
        <DialLabel
          key={index}
          text={name}
          x={radius + x}
          y={radius + y}
          rotation={rotation}
          variant={index === 0 ? 'range' : 'marker'}
        />
      ))}
      <View
        testID="compass-plot"
        style={[styles.clip, { inset: radius - clipRadius, borderRadius: clipRadius }]}
      >
        <Svg style={StyleSheet.absoluteFill} viewBox={getCenteredViewBox(clipRadius)}>
          <Path
            d={createTrackPath(position, segments, pixelsPerMeter)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {markers.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={5} fill={colors.textSecondary} />
          ))}
          {targetOffset && (
            <>
              <Path
                d={`M0 0L${targetOffset.x} ${targetOffset.y}`}
                stroke={colors.position}
                strokeWidth={2}
                strokeDasharray="2 6"
                strokeLinecap="round"
              />
              <Circle
                cx={targetOffset.x}
                cy={targetOffset.y}
                r={9}
                fill={colors.accent}
                stroke={colors.surface}
                strokeWidth={3}
              />
            </>
          )}
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ clip: { position: 'absolute', overflow: 'hidden' } });
