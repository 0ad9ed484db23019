import { getDestinationPoint, getDistanceMeters, getInitialBearing } from '@/shared/geo';
import type { Coordinates } from '@/shared/geo';

import { FOREST_POSITION } from './fake-location-provider';

const STEP_LENGTH_M = 25;
export const STEP_DURATION_MS = 20_000;

/** Bearing and distance of each corner from `FOREST_POSITION`; the loop then closes. */
const LOOP_CORNERS = [
  [5, 180],
  [30, 330],
  [28, 480],
  [55, 620],
  [80, 500],
  [100, 280]
] as const;
const OUTBOUND_CORNER_COUNT = 4;

/** Points at most `STEP_LENGTH_M` apart along `corners`, without the first corner. */
function interpolateRoute(corners: Coordinates[]): Coordinates[] {
  return corners.flatMap((to, index) => {
    const from = corners[index - 1] ?? to;
    const distanceM = getDistanceMeters(from, to);
    const stepCount = Math.ceil(distanceM / STEP_LENGTH_M);
    return Array.from({ length: stepCount }, (_, stepIndex) =>
      getDestinationPoint(
        from,
        getInitialBearing(from, to),
        (distanceM * (stepIndex + 1)) / stepCount
      )
    );
  });
}

const corners = LOOP_CORNERS.map(([bearing, distanceM]) =>
  getDestinationPoint(FOREST_POSITION, bearing, distanceM)
);

export const OUTBOUND_ROUTE = interpolateRoute([
  FOREST_POSITION,
  ...corners.slice(0, OUTBOUND_CORNER_COUNT)
]);
export const RETURN_ROUTE = interpolateRoute([
  ...corners.slice(OUTBOUND_CORNER_COUNT - 1),
  FOREST_POSITION
]);
