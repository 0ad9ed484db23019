import { WALKING_SPEED_M_PER_S, type Poi } from '@/entities/poi/model';
import {
  getDistanceMeters,
  getInitialBearing,
  normalizeAngle,
  type Coordinates
} from '@/shared/geo';

const MIN_ARRIVAL_RADIUS_M = 15;
const MAX_ARRIVAL_RADIUS_M = 30;
const MAX_WALKING_DISTANCE_M = 50_000;
const NEARBY_RADIUS_M = 300;
const RETURN_POI_RADIUS_M = 5000;
const MAX_RETURN_POI_AGE_MS = 24 * 3_600_000;
const RELATIVE_DIRECTIONS = ['ahead', 'right', 'behind', 'left'] as const;

export function getGuidance(position: Coordinates & { accuracyM: number }, target: Coordinates) {
  const distanceM = getDistanceMeters(position, target);
  return {
    distanceM,
    /** Null so close to the target that the error of the fix decides the direction. */
    bearing:
      distanceM > Math.max(MIN_ARRIVAL_RADIUS_M, position.accuracyM / 2)
        ? getInitialBearing(position, target)
        : null,
    /** Null for a distance that nobody walks. */
    walkingTimeMs:
      distanceM > MAX_WALKING_DISTANCE_M
        ? null
        : Math.max(60_000, (distanceM / WALKING_SPEED_M_PER_S) * 1000),
    /** A poor fix never proves an arrival. */
    hasArrived:
      position.accuracyM <= MAX_ARRIVAL_RADIUS_M &&
      distanceM <= Math.max(MIN_ARRIVAL_RADIUS_M, position.accuracyM)
  };
}

export function getRelativeDirection(heading: number, bearing: number) {
  return RELATIVE_DIRECTIONS[Math.floor(normalizeAngle(bearing - heading + 45) / 90)] ?? 'ahead';
}

/** The newest start point and car of the current outing. `pois` are newest first. */
export function findReturnPoints(pois: Poi[], time: number, activeStartPoiId?: string | null) {
  const isCurrent = (poi: Poi) =>
    poi.id === activeStartPoiId || time - poi.createdAt <= MAX_RETURN_POI_AGE_MS;
  return (['start', 'car'] as const).flatMap((kind) => {
    const poi = pois.find((candidate) => candidate.kind === kind && isCurrent(candidate));
    return poi ? [{ kind, poi }] : [];
  });
}

export function shouldOfferCarMarking(position: Coordinates, pois: Poi[], returnPois: Poi[]) {
  const hasPointWithin = (points: Poi[], radiusM: number) =>
    points.some((point) => getDistanceMeters(position, point) <= radiusM);
  return !hasPointWithin(returnPois, RETURN_POI_RADIUS_M) && !hasPointWithin(pois, NEARBY_RADIUS_M);
}
