import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useSelector } from 'react-redux';

import { selectSettings, useDistanceFormatter } from '@/entities/settings';
import type { Coordinates } from '@/shared/geo';
import { useTranslation } from '@/shared/i18n';
import { spacing, useColors } from '@/shared/theme';
import { AppText, Card } from '@/shared/ui';

import { chooseRingStep, createTrackPath, decimateSegments, projectAround } from '../model/plot';

const MAX_POINT_COUNT = 1500;
const PLOT_SIZE = 240;
const VIEW_BOX_WIDTH = 340;
const VIEW_BOX_HEIGHT = 290;
const MIN_EXTENT_M = 50;

/** A whole track, north up, with its start, its end and a scale bar. */
export function TrackPlot({ segments }: { segments: Coordinates[][] }) {
  const { t } = useTranslation('navigate');
  const colors = useColors();
  const formatDistance = useDistanceFormatter();
  const { units } = useSelector(selectSettings);
  const plot = useMemo(() => fitTrack(decimateSegments(segments, MAX_POINT_COUNT)), [segments]);
  if (!plot) return null;

  const { path, left, top, end, extentM, pixelsPerMeter } = plot;
  const scaleM = chooseRingStep(extentM / 2, units);
  return (
    <Card testID="track-plot" isFlush>
      <View accessible role="img" aria-label={t('walk.plot')} style={styles.plot}>
        <Svg viewBox={`${left} ${top} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
          <Path
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle r={8} fill={colors.surface} stroke={colors.edible} strokeWidth={3} />
          <Circle cx={end.x} cy={end.y} r={4.5} fill={colors.textPrimary} />
          <Path
            d={`M${left + spacing.lg} ${top + VIEW_BOX_HEIGHT - 8}v5h${scaleM * pixelsPerMeter}v-5`}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {t('walk.scale', { distance: formatDistance(scaleM) })}
      </AppText>
    </Card>
  );
}

/** Projects around the first point, and centres the bounding box in the view box. */
function fitTrack(segments: Coordinates[][]) {
  const points = segments.flat();
  const [start] = points;
  if (!start) return null;
  const offsets = points.map((point) => projectAround(start, point, 1));
  const [horizontal, vertical] = [
    measureRange(offsets.map(({ x }) => x)),
    measureRange(offsets.map(({ y }) => y))
  ];
  const extentM = Math.max(horizontal.extent, vertical.extent, MIN_EXTENT_M);
  const pixelsPerMeter = PLOT_SIZE / extentM;
  return {
    path: createTrackPath(start, segments, pixelsPerMeter),
    left: horizontal.center * pixelsPerMeter - VIEW_BOX_WIDTH / 2,
    top: vertical.center * pixelsPerMeter - VIEW_BOX_HEIGHT / 2,
    end: projectAround(start, points.at(-1) ?? start, pixelsPerMeter),
    extentM,
    pixelsPerMeter
  };
}

function measureRange(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, extent: max - min };
}

const styles = StyleSheet.create({
  plot: { aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT },
  caption: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md }
});
