import { getDestinationPoint } from '@/shared/geo';

import { createHeadingEstimator } from './heading-estimator';
import { chooseRingStep, createTrackPath, decimateSegments } from './plot';

const ORIGIN = { lat: 49.3701, lon: 2.9052 };

test.each([
  [0, 'metric', 20],
  [640, 'metric', 250],
  [751, 'metric', 500],
  [12_000, 'metric', 5000],
  [80, 'imperial', 30.48],
  [2000, 'imperial', 804.672]
] as const)('spaces the rings for %d m in %s units by %d m', (distanceM, units, expectedStepM) => {
  expect(chooseRingStep(distanceM, units)).toBeCloseTo(expectedStepM);
});

test('draws no line across the gap between two segments', () => {
  const createSegment = (bearing: number) =>
    [100, 200].map((distanceM) => getDestinationPoint(ORIGIN, bearing, distanceM));

  const path = createTrackPath(ORIGIN, [createSegment(30), createSegment(120)], 0.5);

  expect(path).toBe('M25.0 -43.3L50.0 -86.6M43.3 25.0L86.6 50.0');
});

test('keeps both ends of a decimated segment', () => {
  const segment = Array.from({ length: 10 }, (_, lat) => ({ lat, lon: 0 }));

  const [decimatedSegment] = decimateSegments([segment], 3);

  expect(decimatedSegment.map(({ lat }) => lat)).toEqual([0, 4, 8, 9]);
});

describe('the heading estimator', () => {
  const up = { x: 0, y: 0, z: 1 };
  const northSample = { field: { x: 0, y: 20.5, z: -44 }, up };
  const disturbedSample = { field: { x: 0, y: 80, z: -90 }, up };
  const time = Date.UTC(2026, 9, 1);

  test('adds the declination of Compiègne, about 2° east', () => {
    expect(createHeadingEstimator()(northSample, ORIGIN, time).heading).toBeCloseTo(2, 0);
  });

  test('reports magnetic north without a position', () => {
    expect(createHeadingEstimator()(northSample, null, time)).toMatchObject({
      heading: 0,
      isTrueNorth: false
    });
  });

  test('reports low accuracy only once a disturbance has lasted 2 s', () => {
    const estimateHeading = createHeadingEstimator();

    const flags = [0, 1000, 2000].map(
      (elapsedMs) => estimateHeading(disturbedSample, ORIGIN, time + elapsedMs).isAccuracyLow
    );

    expect(flags).toEqual([false, false, true]);
  });
});
