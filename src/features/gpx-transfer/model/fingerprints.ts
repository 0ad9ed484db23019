import { measureSegments, type TrackPoint } from '@/entities/track/model';
import type { Coordinates } from '@/shared/geo';

/** About 10 cm. No decimal coordinate lies next to a cell edge of a binary grid. */
const CELLS_PER_DEGREE = 2 ** 20;

export function getPositionKey({ lat, lon }: Coordinates): string {
  return `${Math.floor(lat * CELLS_PER_DEGREE)},${Math.floor(lon * CELLS_PER_DEGREE)}`;
}

/** Ignores the name, so that a renamed track is still recognised. */
export function getTrackKey(segments: TrackPoint[][]): string {
  const points = segments.flat();
  const samples = [points[0], points[points.length >> 1], points.at(-1)];
  const sampleKeys = samples.map((point) => point && `${getPositionKey(point)}@${point.timestamp}`);
  return [points.length, Math.round(measureSegments(segments)), ...sampleKeys].join('|');
}
