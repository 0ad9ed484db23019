import { createHeadingEstimator } from './heading-estimator';

const ORIGIN = { lat: 49.3701, lon: 2.9052 };
const UP = { x: 0, y: 0, z: 1 };
const NORTH_SAMPLE = { field: { x: 0, y: 20.5, z: -44 }, up: UP };
const DISTURBED_SAMPLE = { field: { x: 0, y: 80, z: -90 }, up: UP };
const TIME = Date.UTC(2026, 9, 1);

test('adds the declination of Compiègne, about 2° east', () => {
  expect(createHeadingEstimator()(NORTH_SAMPLE, ORIGIN, TIME).heading).toBeCloseTo(2, 0);
});

test('reports magnetic north without a position', () => {
  expect(createHeadingEstimator()(NORTH_SAMPLE, null, TIME)).toMatchObject({
    heading: 0,
    isTrueNorth: false
  });
});

test('reports low accuracy only once a disturbance has lasted 2 s', () => {
  const estimateHeading = createHeadingEstimator();

  const flags = [0, 1000, 2000].map(
    (elapsedMs) => estimateHeading(DISTURBED_SAMPLE, ORIGIN, TIME + elapsedMs).isAccuracyLow
  );

  expect(flags).toEqual([false, false, true]);
});
