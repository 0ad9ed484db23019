import type { schema } from '@/shared/database';
import { getDistanceMeters, type Coordinates } from '@/shared/geo';

export type Track = typeof schema.tracks.$inferSelect;

export interface TrackPoint extends Coordinates {
  /** Null for an imported point without a time. */
  timestamp: number | null;
}

export interface TrackWithSegments {
  track: Track;
  segments: TrackPoint[][];
}

/** The gaps between segments do not count. */
export function measureSegments(segments: Coordinates[][]): number {
  let distanceM = 0;
  for (const segment of segments) {
    segment.forEach((point, index) => {
      distanceM += getDistanceMeters(segment[index - 1] ?? point, point);
    });
  }
  return distanceM;
}

/** In milliseconds; 0 for an imported track without times. */
export function getTrackDuration({ startedAt, endedAt }: Track): number {
  return Math.max(0, (endedAt ?? startedAt) - startedAt);
}
