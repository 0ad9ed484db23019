import { getAngleDifference, normalizeAngle, toDegrees } from '@/shared/geo';

import { getCrossProduct, getMagnitude, type Vector3 } from './vector';

// Sine of the angle between the field and the vertical, below which north is undefined.
const MIN_HORIZONTAL_RATIO = 0.01;
// Sine of the pitch (75°) above which the top edge points at the sky rather than at the horizon.
const UPRIGHT_PITCH_SINE = 0.966;
const SMOOTHING_TIME_CONSTANT_MS = 200;

/**
 * Returns the tilt-compensated azimuth of the phone's top edge, or of its back when it is upright,
 * in [0, 360) from magnetic north. Returns null when the vectors define no direction.
 */
export function computeMagneticHeading(field: Vector3, up: Vector3): number | null {
  const upMagnitude = getMagnitude(up);
  const east = getCrossProduct(field, up);
  const horizontalRatio = getMagnitude(east) / (getMagnitude(field) * upMagnitude);
  if (!Number.isFinite(horizontalRatio) || horizontalRatio < MIN_HORIZONTAL_RATIO) return null;

  const north = getCrossProduct(up, east);
  const azimuth =
    up.y / upMagnitude > UPRIGHT_PITCH_SINE
      ? Math.atan2(-east.z, -north.z / upMagnitude)
      : Math.atan2(east.y, north.y / upMagnitude);
  return normalizeAngle(toDegrees(azimuth));
}

/** `declination` is positive eastwards. */
export function toTrueHeading(magneticHeading: number, declination: number): number {
  return normalizeAngle(magneticHeading + declination);
}

/**
 * Low-pass filter along the shorter arc. It is weighted by `elapsedMs`, because Android delivers
 * about 5 samples a second where iOS honours the requested rate.
 */
export function smoothHeading(
  previousHeading: number | null,
  heading: number,
  elapsedMs: number
): number {
  if (previousHeading === null) return heading;
  const weight = 1 - Math.exp(-Math.max(0, elapsedMs) / SMOOTHING_TIME_CONSTANT_MS);
  return normalizeAngle(previousHeading + weight * getAngleDifference(previousHeading, heading));
}

/** Returns the angle equivalent to `heading` that is nearest to `rotation`, as an animation target. */
export function unwrapHeading(rotation: number, heading: number): number {
  return rotation + getAngleDifference(rotation, heading);
}
