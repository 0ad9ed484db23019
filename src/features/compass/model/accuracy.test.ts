import { isHeadingAccuracyLow } from './accuracy';
import { getExpectedField } from './expected-field';

const UP = { x: 0, y: 0, z: 1 };
const COMPIEGNE = { lat: 49.37, lon: 2.9 };
const EXPECTED_FIELD = { declination: 2, inclination: 64, strengthMicrotesla: 48 };

test.each([
  ['the undisturbed field', { x: 0, y: 21, z: -43 }, false],
  ['a field 50% too strong', { x: 0, y: 31.5, z: -64.5 }, true],
  ['a field 50% too weak', { x: 0, y: 10.5, z: -21.5 }, true],
  ['the expected strength with a dip of 26°', { x: 0, y: 43, z: -21 }, true],
  ['a NaN sample', { x: NaN, y: 21, z: -43 }, true]
])('classifies %s', (_, field, expected) => {
  expect(isHeadingAccuracyLow(field, UP, EXPECTED_FIELD)).toBe(expected);
});

test.each([
  [10, true],
  [30, false],
  [120, true]
])('classifies %d µT without a position', (strength, expected) => {
  expect(isHeadingAccuracyLow({ x: 0, y: strength, z: 0 }, UP, null)).toBe(expected);
});

test('gives the field of northern France in degrees and microtesla', () => {
  expect(getExpectedField(COMPIEGNE, new Date('2026-06-01'))).toEqual({
    declination: expect.closeTo(2, 0),
    inclination: expect.closeTo(65, 0),
    strengthMicrotesla: expect.closeTo(48.6, 0)
  });
});

test('extrapolates after the last valid date of the model', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  const { declination } = getExpectedField(COMPIEGNE, new Date('2032-01-01'));

  consoleError.mockRestore();
  expect(declination).toBeCloseTo(3, 0);
});
