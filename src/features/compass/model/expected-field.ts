import { model as createMagneticModel } from 'geomagnetism';

import type { Coordinates } from '@/shared/geo';

export interface ExpectedField {
  /** Degrees, positive eastwards. */
  declination: number;
  /** Dip in degrees, positive downwards. */
  inclination: number;
  strengthMicrotesla: number;
}

/** Evaluates the World Magnetic Model; call it once per position, not per sensor sample. */
export function getExpectedField({ lat, lon }: Coordinates, date: Date): ExpectedField {
  // After the model's last valid date, an extrapolation is still better than no correction.
  const { decl, incl, f } = createMagneticModel(date, { allowOutOfBoundsModel: true }).point([
    lat,
    lon
  ]);
  return { declination: decl, inclination: incl, strengthMicrotesla: f / 1000 };
}
