import { getDistanceMeters, type Coordinates } from '@/shared/geo';
import type { LocationFix } from '@/shared/services';

export const MAX_ACCURACY_M = 50;
// Above the scatter of a stationary receiver, which would otherwise add up to a distance.
const MIN_STEP_M = 12;
const MAX_SPEED_M_PER_S = 7;
const MAX_GAP_MS = 90_000;

export interface RecordedPoint extends Coordinates {
  timestamp: number;
  segmentIndex: number;
}

export interface FilterState {
  lastPoint: RecordedPoint | null;
  /** Time of the last plausible fix. A stationary user has fixes but no new point. */
  lastFixTime: number;
}

/** Returns the points that `fixes` add to a track, their distance, and the state after them. */
export function filterFixes(initialState: FilterState, fixes: LocationFix[]) {
  let { lastPoint, lastFixTime } = initialState;
  const points: RecordedPoint[] = [];
  let distanceM = 0;

  for (const { accuracyM, ...fix } of fixes) {
    const elapsedMs = fix.timestamp - lastFixTime;
    if (accuracyM > MAX_ACCURACY_M || elapsedMs < 0) continue;

    if (!lastPoint || elapsedMs > MAX_GAP_MS) {
      lastPoint = { ...fix, segmentIndex: lastPoint ? lastPoint.segmentIndex + 1 : 0 };
      points.push(lastPoint);
    } else {
      const stepM = getDistanceMeters(lastPoint, fix);
      const minStepM = Math.max(MIN_STEP_M, 1.5 * accuracyM);
      // An outlier leaves `lastFixTime` unchanged, so a jump that persists starts a new segment.
      if (stepM > MAX_ACCURACY_M + minStepM + (MAX_SPEED_M_PER_S * elapsedMs) / 1000) continue;
      if (stepM >= minStepM) {
        lastPoint = { ...fix, segmentIndex: lastPoint.segmentIndex };
        points.push(lastPoint);
        distanceM += stepM;
      }
    }
    lastFixTime = fix.timestamp;
  }
  return { points, distanceM, state: { lastPoint, lastFixTime } satisfies FilterState };
}
