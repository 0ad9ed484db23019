import { sortByDistance, type NamedPoint } from '@/entities/poi/model';
import type { Coordinates, GeoBounds } from '@/shared/geo';

export interface LandmarkSource {
  bounds: GeoBounds;
  junctions: NamedPoint[];
  villages: NamedPoint[];
}

/** Returns none outside `bounds`, where an unlisted village can be much nearer. */
export function findNearestLandmarks(source: LandmarkSource, position: Coordinates) {
  const { west, south, east, north } = source.bounds;
  const { lat, lon } = position;
  if (lat < south || lat > north || lon < west || lon > east) return [];
  return (['junction', 'village'] as const).flatMap((kind) => {
    const [nearest] = sortByDistance(source[`${kind}s`], position);
    return nearest ? [{ kind, landmark: nearest.point }] : [];
  });
}
