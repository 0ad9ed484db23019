import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { schema } from '@/shared/database';
import { getDistanceMeters, type Coordinates } from '@/shared/geo';

/** In grapheme clusters. Track names have the same limit. */
export const MAX_NAME_LENGTH = 60;

/** 4 km/h, a steady pace on forest paths. */
export const WALKING_SPEED_M_PER_S = 4000 / 3600;

export type NamedPoint = Coordinates & { name: string };
export type Poi = typeof schema.pois.$inferSelect;
export type NewPoi = Omit<Poi, 'id' | 'createdAt' | 'updatedAt'>;

export function findNameError(name: string): 'empty' | 'tooLong' | undefined {
  const length = countGraphemes(name.trim());
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : undefined;
}

export function assertValidName(name: string): void {
  if (findNameError(name)) {
    throw new RangeError(`name must have 1 to ${MAX_NAME_LENGTH} characters, received "${name}"`);
  }
}

/** Nearest first. */
export function sortByDistance<Point extends Coordinates>(points: Point[], origin: Coordinates) {
  return points
    .map((point) => ({ point, distanceM: getDistanceMeters(origin, point) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
