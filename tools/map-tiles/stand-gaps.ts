import type { Geodata } from './geodata';
import { getConsecutivePairs, type Point } from './geometry';
import { getGridValues } from './smoothing';

type Stand = Geodata['stands'][number];

const CELL_RING_LENGTH = 5;

function getEdgeKey([start, end]: [Point, Point]): string {
  return `${start.x + end.x},${start.y + end.y}`;
}

/**
 * Returns a stand for each unwooded raster cell that stands enclose on all four sides, in the
 * tree group of its northern neighbour. Smoothing would turn such a cell into a sliver.
 * The rings of `stands` must already be split at every cell.
 */
export function createGapStands(stands: Stand[]): Stand[] {
  // An edge that two stands share cancels out, which leaves the border of the wooded area.
  const borderStands = new Map<string, Stand>();
  for (const stand of stands) {
    for (const key of stand.shape.flatMap(getConsecutivePairs).map(getEdgeKey)) {
      if (!borderStands.delete(key)) borderStands.set(key, stand);
    }
  }
  const rings = stands.flatMap((stand) => stand.shape);
  const rows = getConsecutivePairs(getGridValues(rings, 'y'));
  return getConsecutivePairs(getGridValues(rings, 'x')).flatMap(([left, right]) =>
    rows.flatMap(([top, bottom]) => {
      const ring = [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
        { x: left, y: top }
      ];
      const neighbors = getConsecutivePairs(ring).map((edge) => borderStands.get(getEdgeKey(edge)));
      const [northernStand] = neighbors;
      if (!northernStand || neighbors.includes(undefined)) return [];
      const isIsolatedStand =
        new Set(neighbors).size === 1 && northernStand.shape[0]?.length === CELL_RING_LENGTH;
      return isIsolatedStand ? [] : [{ tree_group: northernStand.tree_group, shape: [ring] }];
    })
  );
}
