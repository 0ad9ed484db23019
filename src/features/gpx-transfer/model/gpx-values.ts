import { MAX_LATITUDE, MAX_LONGITUDE, type Coordinates } from '@/shared/geo';

import { GpxParseAbort, type GpxErrorCode } from './gpx-error';

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d)(?::?(\d\d))?)?$/i;
const MAX_REPORTED_VALUE_LENGTH = 40;

function parseDegrees(text: string | undefined, limit: number, errorCode: GpxErrorCode): number {
  // Some exporters format numbers in the phone's locale.
  const decimalText = (text ?? '').trim().replace(',', '.');
  const degrees = Number(decimalText);
  if (DECIMAL_PATTERN.test(decimalText) && Math.abs(degrees) <= limit) return degrees;
  throw new GpxParseAbort(errorCode, (text ?? '').slice(0, MAX_REPORTED_VALUE_LENGTH));
}

export function parsePosition(attributes: Record<string, string>): Coordinates {
  return {
    lat: parseDegrees(attributes.lat, MAX_LATITUDE, 'invalidLatitude'),
    lon: parseDegrees(attributes.lon, MAX_LONGITUDE, 'invalidLongitude')
  };
}

/** Returns null for an unreadable time. GPX defines a time without a zone as UTC, unlike `Date`. */
export function parseTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, date, clock, seconds = '00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] =
    match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const time = Date.parse(`${date}T${clock}:${seconds}.${milliseconds}${zoneHours}:${zoneMinutes}`);
  // Planners write the year 1970 or 0001 for a point that has no time.
  return time > 0 ? time : null;
}
