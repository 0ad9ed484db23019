import { getDestinationPoint } from '@/shared/geo';

import {
  findReturnPoints,
  getGuidance,
  getRelativeDirection,
  shouldOfferCarMarking
} from './guidance';
import { findNearestLandmarks } from './landmarks';

const ORIGIN = { lat: 49.3701, lon: 2.9052 };
const HOUR_MS = 3_600_000;
const createPoint = (distanceM: number, fields = {}) => ({
  ...getDestinationPoint(ORIGIN, 90, distanceM),
  ...fields
});

test('estimates 15 minutes for 1 km', () => {
  const { walkingTimeMs } = getGuidance({ ...ORIGIN, accuracyM: 5 }, createPoint(1000));

  expect(walkingTimeMs).toBeCloseTo(900_000, 0);
});

test.each([
  [14, 5, true],
  [16, 5, false],
  [24, 25, true],
  [3, 200, false]
])('at %d m with an accuracy of %d m, arrival is %s', (distanceM, accuracyM, expectedArrival) => {
  expect(getGuidance({ ...ORIGIN, accuracyM }, createPoint(distanceM)).hasArrived).toBe(
    expectedArrival
  );
});

test('gives no bearing well inside the error of a poor fix', () => {
  expect(getGuidance({ ...ORIGIN, accuracyM: 70 }, createPoint(20)).bearing).toBeNull();
});

test.each([
  [350, 10, 'ahead'],
  [0, 90, 'right'],
  [90, 270, 'behind'],
  [10, 280, 'left']
])('with heading %d°, bearing %d° is %s', (heading, bearing, expectedDirection) => {
  expect(getRelativeDirection(heading, bearing)).toBe(expectedDirection);
});

test('offers the start of a track in progress, but not a car marked two days ago', () => {
  const pois = [
    { id: 'start', kind: 'start', createdAt: 0 },
    { id: 'car', kind: 'car', createdAt: 0 }
  ];

  expect(findReturnPoints(pois, 48 * HOUR_MS, 'start').map(({ kind }) => kind)).toEqual(['start']);
});

test.each([
  ['no point', [], [], true],
  ['a find at 100 m', [createPoint(100)], [], false],
  ['a start at 2 km', [createPoint(2000)], [createPoint(2000)], false],
  ['a start in another forest', [createPoint(30_000)], [createPoint(30_000)], true]
])('decides on "Mark the car" with %s', (_title, pois, returnPois, expectedOffer) => {
  expect(shouldOfferCarMarking(ORIGIN, pois, returnPois)).toBe(expectedOffer);
});

describe('findNearestLandmarks', () => {
  const source = {
    bounds: { west: 2.7, south: 49.2, east: 3.1, north: 49.5 },
    junctions: [createPoint(900, { name: 'Far' }), createPoint(200, { name: 'Near' })],
    villages: [createPoint(3000, { name: 'Village' })]
  };

  test('returns the nearest junction and village', () => {
    const landmarks = findNearestLandmarks(source, ORIGIN);

    expect(landmarks.map(({ landmark }) => landmark.name)).toEqual(['Near', 'Village']);
  });

  test('returns none outside the bounds', () => {
    expect(findNearestLandmarks(source, { lat: 48.4, lon: 2.9 })).toEqual([]);
  });
});
