import { getDestinationPoint } from '@/shared/geo';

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
