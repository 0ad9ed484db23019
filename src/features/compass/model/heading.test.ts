import fc from 'fast-check';

import { getAngleDifference, toRadians } from '@/shared/geo';

import { computeMagneticHeading, smoothHeading, toTrueHeading, unwrapHeading } from './heading';
import type { Vector3 } from './vector';

const WORLD_UP = { x: 0, y: 0, z: 1 };

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const angle = toRadians(degrees);
  return [
    first * Math.cos(angle) - second * Math.sin(angle),
    first * Math.sin(angle) + second * Math.cos(angle)
  ];
}

/** Expresses an east-north-up vector in the axes of a phone in the given pose. */
function toDeviceAxes(world: Vector3, heading: number, pitch: number, roll: number): Vector3 {
  const [right, forward] = rotatePair(world.x, world.y, heading);
  const [y, normal] = rotatePair(forward, world.z, -pitch);
  const [x, z] = rotatePair(right, normal, roll);
  return { x, y, z };
}

test('compensates a tilt of 30°', () => {
  const heading = computeMagneticHeading(
    { x: -21, y: -21.5, z: -37.2 },
    { x: 0, y: 0.5, z: 0.866 }
  );

  expect(heading).toBeCloseTo(90, 0);
});

test('is within 2° for pitch and roll up to 60°, in both hemispheres and any acceleration unit', () => {
  const tilt = fc.integer({ min: -60, max: 60 });
  fc.assert(
    fc.property(
      fc.nat(359),
      tilt,
      tilt,
      fc.constantFrom(-43, 0, 30),
      fc.constantFrom(1, 9.81),
      (expected, pitch, roll, verticalField, gravity) => {
        const field = toDeviceAxes({ x: 0, y: 21, z: verticalField }, expected, pitch, roll);
        const up = toDeviceAxes({ x: 0, y: 0, z: gravity }, expected, pitch, roll);

        expect(
          Math.abs(getAngleDifference(expected, computeMagneticHeading(field, up) ?? NaN))
        ).toBeLessThan(2);
      }
    ),
    { numRuns: 1000 }
  );
});

test.each([80, 90, 100])('follows the back of a phone at a pitch of %d°', (pitch) => {
  const field = toDeviceAxes({ x: 0, y: 21, z: -43 }, 218, pitch, 0);

  expect(computeMagneticHeading(field, toDeviceAxes(WORLD_UP, 218, pitch, 0))).toBeCloseTo(218);
});

test.each([
  ['a zero field', { x: 0, y: 0, z: 0 }, WORLD_UP],
  ['a vertical field', { x: 0, y: 0, z: -48 }, WORLD_UP],
  ['a NaN sample', { x: NaN, y: 21, z: -43 }, WORLD_UP],
  ['free fall', { x: 0, y: 21, z: -43 }, { x: 0, y: 0, z: 0 }]
])('returns null for %s', (_, field, up) => {
  expect(computeMagneticHeading(field, up)).toBeNull();
});

test('adds the declination across north', () => {
  expect(toTrueHeading(358, 5)).toBe(3);
});

test('smooths 359° and 1° to north', () => {
  expect(getAngleDifference(0, smoothHeading(359, 1, 139))).toBeCloseTo(0);
});

test('starts smoothing at the first sample', () => {
  expect(smoothHeading(null, 218, 0)).toBe(218);
});

test('smooths equally at any sample rate', () => {
  expect(smoothHeading(smoothHeading(0, 90, 100), 90, 100)).toBeCloseTo(56.89);
  expect(smoothHeading(0, 90, 200)).toBeCloseTo(56.89);
});

test('turns the needle by 2° from 359° to 1°', () => {
  expect(unwrapHeading(359, 1)).toBe(361);
});
