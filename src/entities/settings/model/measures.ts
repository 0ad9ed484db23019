import { METERS_PER_FOOT, METERS_PER_MILE } from '@/shared/geo';

import type { Units } from './settings-slice';

const NO_BREAK_SPACE = '\u00a0';

const SCALES = {
  metric: { short: { symbol: 'm', meters: 1 }, long: { symbol: 'km', meters: 1000 } },
  imperial: {
    short: { symbol: 'ft', meters: METERS_PER_FOOT },
    long: { symbol: 'mi', meters: METERS_PER_MILE }
  }
};

/** Whole metres or feet below 1,000 of them; above, `formatNumber` rounds kilometres or miles. */
export function formatDistance(
  meters: number,
  units: Units,
  formatNumber: (value: number) => string
): string {
  const { short, long } = SCALES[units];
  const shortValue = Math.round(meters / short.meters);
  if (shortValue < 1000) return `${shortValue}${NO_BREAK_SPACE}${short.symbol}`;
  const longValue = meters / long.meters;
  const text = formatNumber(longValue < 100 ? longValue : Math.round(longValue));
  return `${text}${NO_BREAK_SPACE}${long.symbol}`;
}

/** Returns text such as `12 min` or `1 h 05`, which reads the same in English and French. */
export function formatDuration(milliseconds: number): string {
  const totalMinutes = Math.max(0, Math.round(milliseconds / 60_000));
  const parts =
    totalMinutes < 60
      ? [totalMinutes, 'min']
      : [Math.floor(totalMinutes / 60), 'h', String(totalMinutes % 60).padStart(2, '0')];
  return parts.join(NO_BREAK_SPACE);
}
