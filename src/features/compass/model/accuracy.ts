import { toDegrees } from '@/shared/geo';

import type { ExpectedField } from './expected-field';
import { getCrossProduct, getDotProduct, getMagnitude, type Vector3 } from './vector';

const MAX_STRENGTH_ERROR_RATIO = 0.2;
const MAX_INCLINATION_ERROR_DEGREES = 12;
// The geomagnetic field spans about 22 to 67 µT at the surface.
const MIN_STRENGTH_MICROTESLA = 20;
const MAX_STRENGTH_MICROTESLA = 70;

/**
 * The magnetometer reports no accuracy, so `field` (µT) is compared with the model. Without a
 * position, `expectedField` is null and only a strength found nowhere on Earth counts as low.
 */
export function isHeadingAccuracyLow(
  field: Vector3,
  up: Vector3,
  expectedField: ExpectedField | null
): boolean {
  const strength = getMagnitude(field);
  if (!Number.isFinite(strength)) return true;
  if (!expectedField)
    return strength < MIN_STRENGTH_MICROTESLA || strength > MAX_STRENGTH_MICROTESLA;

  const inclination = toDegrees(
    Math.atan2(-getDotProduct(field, up), getMagnitude(getCrossProduct(field, up)))
  );
  return (
    Math.abs(strength / expectedField.strengthMicrotesla - 1) > MAX_STRENGTH_ERROR_RATIO ||
    Math.abs(inclination - expectedField.inclination) > MAX_INCLINATION_ERROR_DEGREES
  );
}
