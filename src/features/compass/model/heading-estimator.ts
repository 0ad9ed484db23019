import { getDistanceMeters, type Coordinates } from '@/shared/geo';
import type { OrientationSample } from '@/shared/services';

import { isHeadingAccuracyLow } from './accuracy';
import { getExpectedField, type ExpectedField } from './expected-field';
import { computeMagneticHeading, smoothHeading, toTrueHeading } from './heading';

const MODEL_REFRESH_DISTANCE_M = 10_000;
// A footstep tilts the measured vertical, which must not make the calibration hint flicker.
const ACCURACY_DEBOUNCE_MS = 2000;

export interface HeadingEstimate {
  heading: number;
  /** False without a position, when the declination is unknown. */
  isTrueNorth: boolean;
  isAccuracyLow: boolean;
}

/** Returns a function that turns successive samples into a smoothed heading. */
export function createHeadingEstimator() {
  let model: { position: Coordinates; field: ExpectedField } | null = null;
  let heading: number | null = null;
  let sampleTime = 0;
  let isAccuracyLow = false;
  let agreementTime: number | undefined;

  return function estimateHeading(
    { field, up }: OrientationSample,
    position: Coordinates | null,
    time: number
  ): HeadingEstimate | null {
    if (!position) model = null;
    else if (!model || getDistanceMeters(model.position, position) > MODEL_REFRESH_DISTANCE_M) {
      model = { position, field: getExpectedField(position, new Date(time)) };
    }

    const isSampleInaccurate = isHeadingAccuracyLow(field, up, model?.field ?? null);
    agreementTime ??= time;
    if (time - agreementTime >= ACCURACY_DEBOUNCE_MS) isAccuracyLow = isSampleInaccurate;
    if (isSampleInaccurate === isAccuracyLow) agreementTime = time;

    const magneticHeading = computeMagneticHeading(field, up);
    if (magneticHeading !== null) {
      const trueHeading = toTrueHeading(magneticHeading, model?.field.declination ?? 0);
      heading = smoothHeading(heading, trueHeading, time - sampleTime);
      sampleTime = time;
    }
    return heading === null ? null : { heading, isTrueNorth: model !== null, isAccuracyLow };
  };
}
