import type { Coordinates } from './coordinates';

export interface CoordinateFormat {
  decimalSeparator?: string;
  /** `O` in French. */
  westLetter?: string;
}

// Five decimals resolve about one metre.
const DECIMAL_COUNT = 5;

/** Returns text such as `49.37012 N · 2.90518 E`, which `parseCoordinates` reads back. */
export function formatCoordinates(
  { lat, lon }: Coordinates,
  { decimalSeparator = '.', westLetter = 'W' }: CoordinateFormat = {}
): string {
  const formatDegrees = (degrees: number) =>
    Math.abs(degrees).toFixed(DECIMAL_COUNT).replace('.', decimalSeparator);
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'} · ${formatDegrees(lon)} ${lon < 0 ? westLetter : 'E'}`;
}

/** Returns text such as `49.37012, 2.90518`, the form that other map applications accept. */
export function formatSignedCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`;
}
