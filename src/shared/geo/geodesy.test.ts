import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { getAngleDifference, getCompassPoint } from './angles';
import { getDestinationPoint, getDistanceMeters, getInitialBearing } from './great-circle';
import { getMetersPerMercatorUnit, projectToMercator, unprojectFromMercator } from './mercator';

const SPHERE = new Geodesic.Geodesic(6_371_008.8, 0);

function createDegreesArbitrary(min: number, max: number) {
  return fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((value) => value / 1e6);
}

function createPointArbitrary(west: number, east: number) {
  return fc.record({
    lat: createDegreesArbitrary(-85, 85),
    lon: createDegreesArbitrary(west, east)
  });
}

const anyPoint = createPointArbitrary(-180, 180);

describe.each([
  ['anywhere', anyPoint, anyPoint],
  ['across the antimeridian', createPointArbitrary(179, 180), createPointArbitrary(-180, -179)]
])('pairs %s', (_, fromPoint, toPoint) => {
  test('distance and bearing equal those of GeographicLib on the sphere', () => {
    fc.assert(
      fc.property(fromPoint, toPoint, (from, to) => {
        const expected = SPHERE.Inverse(from.lat, from.lon, to.lat, to.lon);

        expect(getDistanceMeters(from, to)).toBeCloseTo(expected.s12!, 2);
        expect(getAngleDifference(expected.azi1!, getInitialBearing(from, to))).toBeCloseTo(0, 6);
      })
    );
  });

  test('distance is within 0.6% of the WGS84 geodesic', () => {
    fc.assert(
      fc.property(fromPoint, toPoint, (from, to) => {
        const expected = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);

        expect(Math.abs(getDistanceMeters(from, to) / expected.s12! - 1)).toBeLessThan(0.006);
      })
    );
  });

  test('the destination point equals that of GeographicLib on the sphere', () => {
    fc.assert(
      fc.property(
        fromPoint,
        createDegreesArbitrary(0, 360),
        fc.nat(500_000),
        (from, bearing, distance) => {
          const expected = SPHERE.Direct(from.lat, from.lon, bearing, distance);

          const destination = getDestinationPoint(from, bearing, distance);

          expect(destination.lat).toBeCloseTo(expected.lat2!, 7);
          expect(destination.lon).toBeCloseTo(expected.lon2!, 7);
        }
      )
    );
  });
});

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [725, -5, -10]
])('the rotation from %d° to %d° is %d°', (from, to, expected) => {
  expect(getAngleDifference(from, to)).toBe(expected);
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [218, 'SW'],
  [350, 'N'],
  [-90, 'W']
])('the compass point of %d° is %s', (bearing, expected) => {
  expect(getCompassPoint(bearing)).toBe(expected);
});

test('projects 45° N, 90° E onto the unit square', () => {
  expect(projectToMercator({ lat: 45, lon: 90 })).toEqual({
    x: 0.75,
    y: expect.closeTo(0.359725, 6)
  });
});

test('clamps the pole to the edge of the unit square', () => {
  expect(projectToMercator({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 9);
});

test('unprojection inverts projection', () => {
  fc.assert(
    fc.property(anyPoint, (point) => {
      expect(
        getDistanceMeters(point, unprojectFromMercator(projectToMercator(point)))
      ).toBeLessThan(0.001);
    })
  );
});

test('a Mercator unit at 60° is half the equator', () => {
  expect(getMetersPerMercatorUnit(60)).toBeCloseTo(20_037_508.34, 1);
});
