import { clampUnit, sampleSpline, smoothStep, tabulateFunction } from '../../core/math';
import type { Model, Stipe } from './model';

/** Radii from apex to base, relative to the radius at mid-height. */
const RADIUS_FACTORS: Record<Stipe['shape'], number[]> = {
  cylindrical: [0.98, 0.96, 1, 1.05, 1.08],
  club: [0.82, 0.85, 1.03, 1.45, 1.7],
  bulb: [0.84, 0.9, 1, 1.1, 1.25],
  'rimmed-bulb': [0.92, 0.93, 1, 1.06, 1.15],
  tapering: [1.2, 1.12, 1, 0.82, 0.6],
  rooting: [0.85, 0.95, 1.08, 1.1, 0.12],
  spindle: [0.8, 1.05, 1.25, 0.9, 0.25]
};
const BULB_FACTOR = 2.1;

export function getApexRadius({ stipe }: Model, radius: number): number {
  return radius * RADIUS_FACTORS[stipe.shape][0];
}

/** Height of the top of the bulb, which also sizes the volva. */
export function getBulbHeight(radius: number, height: number): number {
  return Math.min(radius * BULB_FACTOR * 1.7, height * 0.32);
}

/** Returns the stipe radius as a function of y, from the base (0) to the apex (height). */
export function createStipeProfile({ stipe }: Model, radius: number, height: number) {
  const factors = RADIUS_FACTORS[stipe.shape];
  const bulbHeight = getBulbHeight(radius, height);
  const hasBulb = stipe.shape === 'bulb' || stipe.volva === 'collar' || stipe.volva === 'warts';
  const baseRounding = Math.min(radius * factors[4] * 1.1, height * 0.3);
  return tabulateFunction(height, (y) => {
    const rounding = Math.sqrt(1 - clampUnit(1 - y / baseRounding) ** 2);
    const shaft = radius * sampleSpline(factors, 1 - y / height) * rounding;
    const level = y / bulbHeight;
    if (stipe.shape === 'rimmed-bulb') {
      const bulb = radius * BULB_FACTOR * Math.sqrt(1 - clampUnit(1 - level / 0.7) ** 2);
      return Math.max(shaft, shaft + (bulb - shaft) * smoothStep(0.8, 0.66, level));
    }
    if (!hasBulb) return shaft;
    const bulb = radius * BULB_FACTOR * Math.sqrt(1 - clampUnit(1 - level / 0.45) ** 2);
    return shaft + (bulb - shaft) * smoothStep(1.3, 0.42, level);
  });
}
