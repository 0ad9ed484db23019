import { METERS_PER_FOOT, METERS_PER_MILE } from '@/shared/geo';

/** `formatDistance` switches to miles at 1,000 ft, and shows one decimal. */
const MIN_MILE_SCALE_METERS = 0.2 * METERS_PER_MILE;
const MAX_FOOT_SCALE_METERS = 999 * METERS_PER_FOOT;

function roundDownDistance(meters: number, unitMeters: number): number {
  const magnitude = unitMeters * 10 ** Math.floor(Math.log10(meters / unitMeters));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= meters) ?? 1);
}

/** The longest distance up to `maxMeters` that is 1, 2 or 5 times a power of ten in `units`. */
export function chooseScaleDistance(maxMeters: number, units: 'metric' | 'imperial'): number {
  if (units === 'metric') return roundDownDistance(maxMeters, 1);
  if (maxMeters >= MIN_MILE_SCALE_METERS) return roundDownDistance(maxMeters, METERS_PER_MILE);
  return roundDownDistance(Math.min(maxMeters, MAX_FOOT_SCALE_METERS), METERS_PER_FOOT);
}
