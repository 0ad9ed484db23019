import { findClearOffset, hasCollision, type Sphere } from './collision';

const createUnitSphere = (x: number): Sphere[] => [{ center: [x, 0, 0], radius: 1 }];

test('detects overlapping spheres', () => {
  expect(hasCollision(createUnitSphere(0), createUnitSphere(1.9))).toBe(true);
});

test('accepts spheres that only touch', () => {
  expect(hasCollision(createUnitSphere(0), createUnitSphere(2))).toBe(false);
});

test('returns the smallest multiple of step that clears the obstacles', () => {
  expect(findClearOffset(createUnitSphere(0.6), createUnitSphere(0), [0.5, 0, 0])).toEqual([
    1.5, 0, 0
  ]);
});

test('rejects a step that never clears the obstacles', () => {
  expect(() => findClearOffset(createUnitSphere(0), createUnitSphere(0), [0, 0, 0])).toThrow(
    'step [0, 0, 0]'
  );
});
