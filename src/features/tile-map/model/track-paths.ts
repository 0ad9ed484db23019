import { projectToMercator, type Coordinates, type MercatorPoint } from '@/shared/geo';
import { memoizeByObject } from '@/shared/lib';

import {
  getPointsExtent,
  getWorldSize,
  intersectsExtent,
  TILE_SIZE,
  type Extent,
  type TileAddress
} from './viewport';

const CHUNK_POINT_COUNT = 128;
/** In dp. A point closer than this to the last drawn one is dropped. */
const MIN_POINT_SPACING = 3;
/** In dp. More than half the stroke width, so that a line is continuous across tile edges. */
const CLIP_MARGIN = 8;

export interface TrackChunk {
  points: MercatorPoint[];
  extent: Extent;
  isSegmentEnd: boolean;
}

/** Consecutive chunks share a point. Their extents let a tile skip most of a long track. */
export const splitIntoChunks = memoizeByObject((segment: Coordinates[]): TrackChunk[] => {
  const chunks: TrackChunk[] = [];
  for (let offset = 0; offset < segment.length - 1; offset += CHUNK_POINT_COUNT) {
    const endIndex = offset + CHUNK_POINT_COUNT + 1;
    const points = segment.slice(offset, endIndex).map((point) => projectToMercator(point));
    chunks.push({
      points,
      extent: getPointsExtent(points),
      isSegmentEnd: endIndex >= segment.length
    });
  }
  return chunks;
});

/** The interval of the parameter t for which `start + t * delta` lies within the padded tile. */
function getInsideInterval(start: number, delta: number): [number, number] {
  const first = (-CLIP_MARGIN - start) / delta;
  const second = (TILE_SIZE + CLIP_MARGIN - start) / delta;
  return [Math.min(first, second), Math.max(first, second)];
}

/** Liang–Barsky clipping, in tile coordinates. Returns the two ends as SVG coordinate pairs. */
function clipLine(from: MercatorPoint, to: MercatorPoint): [string, string] | undefined {
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const [entryX, exitX] = getInsideInterval(from.x, deltaX);
  const [entryY, exitY] = getInsideInterval(from.y, deltaY);
  const [entry, exit] = [Math.max(0, entryX, entryY), Math.min(1, exitX, exitY)];
  const formatPoint = (t: number) =>
    `${(from.x + t * deltaX).toFixed(1)} ${(from.y + t * deltaY).toFixed(1)}`;
  return entry <= exit ? [formatPoint(entry), formatPoint(exit)] : undefined;
}

/** The SVG path of the chunks within one tile, simplified for its level; empty if none crosses it. */
export function createTilePath(chunks: TrackChunk[], { level, column, row }: TileAddress): string {
  const worldSize = getWorldSize(level);
  const [left, top] = [column * TILE_SIZE, row * TILE_SIZE];
  const tileExtent = {
    minX: (left - CLIP_MARGIN) / worldSize,
    minY: (top - CLIP_MARGIN) / worldSize,
    maxX: (left + TILE_SIZE + CLIP_MARGIN) / worldSize,
    maxY: (top + TILE_SIZE + CLIP_MARGIN) / worldSize
  };
  let path = '';
  let pathEnd = '';
  let previous: MercatorPoint | undefined;

  for (const { points, extent, isSegmentEnd } of chunks) {
    if (!intersectsExtent(extent, tileExtent)) {
      previous = undefined;
      continue;
    }
    const finalPoint = isSegmentEnd ? points.at(-1) : undefined;
    for (const point of points) {
      const x = point.x * worldSize - left;
      const y = point.y * worldSize - top;
      const spacing = previous ? Math.hypot(x - previous.x, y - previous.y) : Infinity;
      if (spacing < MIN_POINT_SPACING && point !== finalPoint) continue;
      const line = previous && clipLine(previous, { x, y });
      previous = { x, y };
      if (!line) continue;
      path += `${line[0] === pathEnd ? '' : `M${line[0]}`}L${line[1]}`;
      pathEnd = line[1];
    }
    if (isSegmentEnd) previous = undefined;
  }
  return path;
}
