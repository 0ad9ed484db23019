import { useDistanceFormatter } from '@/entities/settings';
import {
  getCompassPoint,
  getDistanceMeters,
  getInitialBearing,
  type Coordinates
} from '@/shared/geo';
import { useTranslation } from '@/shared/i18n';

const MIN_DIRECTED_DISTANCE_M = 10;

/** Returns a function that gives text such as `640 m SW`. */
export function useOffsetFormatter() {
  const { t } = useTranslation('navigate');
  const formatDistance = useDistanceFormatter();
  return (from: Coordinates, to: Coordinates) => {
    const distanceM = getDistanceMeters(from, to);
    if (distanceM < MIN_DIRECTED_DISTANCE_M) return formatDistance(distanceM);
    const compassPoint = t(`compassPoints.${getCompassPoint(getInitialBearing(from, to))}`);
    return `${formatDistance(distanceM)} ${compassPoint}`;
  };
}
