import { getAngleDifference, normalizeAngle, toDegrees, toRadians } from './angles';
import type { Coordinates } from './coordinates';

const MEAN_EARTH_RADIUS_METERS = 6_371_008.8;

/** Haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  // Rounding can push the haversine of antipodal points above 1.
  return 2 * MEAN_EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Great-circle initial bearing in [0, 360), clockwise from true north. */
export function getInitialBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLon = toRadians(to.lon - from.lon);
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeAngle(toDegrees(Math.atan2(east, north)));
}

export function getDestinationPoint(
  from: Coordinates,
  bearing: number,
  distanceMeters: number
): Coordinates {
  const fromLat = toRadians(from.lat);
  const arc = distanceMeters / MEAN_EARTH_RADIUS_METERS;
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) +
    Math.cos(fromLat) * Math.sin(arc) * Math.cos(toRadians(bearing));
  const deltaLon = Math.atan2(
    Math.sin(toRadians(bearing)) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat
  );
  return {
    lat: toDegrees(Math.asin(Math.max(-1, Math.min(1, sinLat)))),
    lon: getAngleDifference(0, from.lon + toDegrees(deltaLon))
  };
}
