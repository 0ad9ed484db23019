import { toDegrees, toRadians } from './angles';
import type { Coordinates } from './coordinates';

/**
 * Web Mercator position on the unit square: x grows eastwards, y southwards.
 * Multiplying by 2 ** zoom gives XYZ tile coordinates.
 */
export interface MercatorPoint {
  x: number;
  y: number;
}

const MAX_MERCATOR_LATITUDE = 85.0511287798;
const EQUATOR_LENGTH_METERS = 40_075_016.686;

export function projectToMercator({ lat, lon }: Coordinates): MercatorPoint {
  'worklet';
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: (lon + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan(toRadians(clampedLat))) / (2 * Math.PI)
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Coordinates {
  return { lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lon: x * 360 - 180 };
}

/** Ground length of one unit of `MercatorPoint` at the latitude `lat`. */
export function getMetersPerMercatorUnit(lat: number): number {
  'worklet';
  return EQUATOR_LENGTH_METERS * Math.cos(toRadians(lat));
}
