const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeAngle(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation in [-180, 180), positive clockwise. */
export function getAngleDifference(fromAngle: number, toAngle: number): number {
  'worklet';
  return normalizeAngle(toAngle - fromAngle + 180) - 180;
}

export function getCompassPoint(bearing: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeAngle(bearing) / 45) % COMPASS_POINTS.length] ?? 'N';
}
