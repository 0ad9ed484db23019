import type { MercatorPoint } from '@/shared/geo';

import { getWorldSize } from './viewport';

/** In dp at an integer zoom. At the smallest scale of a level, 0.71, markers still do not overlap. */
const CLUSTER_RADIUS = 96;

export interface Cluster<Point> extends MercatorPoint {
  /** The first member gives the cluster its position. */
  members: [Point, ...Point[]];
}

/** Greedy clustering over a hash grid, in linear time. The result does not depend on the view. */
export function clusterPoints<Point extends MercatorPoint>(
  points: Point[],
  level: number
): Cluster<Point>[] {
  const radius = CLUSTER_RADIUS / getWorldSize(level);
  const rowLength = Math.ceil(1 / radius) + 3;
  const neighborOffsets = [0, -rowLength, rowLength].flatMap((offset) => [
    offset,
    offset - 1,
    offset + 1
  ]);
  const cells = new Map<number, Cluster<Point>[]>();

  function findCluster({ x, y }: Point, cellKey: number) {
    for (const offset of neighborOffsets) {
      const cluster = cells
        .get(cellKey + offset)
        ?.find((candidate) => Math.hypot(candidate.x - x, candidate.y - y) < radius);
      if (cluster) return cluster;
    }
    return undefined;
  }

  for (const point of points) {
    const { x, y } = point;
    const cellKey = Math.floor(y / radius) * rowLength + Math.floor(x / radius);
    const cluster = findCluster(point, cellKey);
    if (cluster) cluster.members.push(point);
    else cells.set(cellKey, [...(cells.get(cellKey) ?? []), { x, y, members: [point] }]);
  }
  return [...cells.values()].flat();
}
