import { getConsecutivePairs, interpolatePoint, type Line, type Point } from './geometry';

interface Vertex extends Point {
  neighbors: Set<Vertex>;
  mobility: number;
}

// Taubin smoothing: the negative factor undoes the shrinkage that the positive one causes.
const SMOOTHING_FACTORS = Array.from({ length: 10 }, () => [0.6, -0.55]).flat();
// Shorter rings are smoothed less, or a stand of one raster cell would vanish.
const FULL_MOBILITY_VERTEX_COUNT = 18;

export function getGridValues(rings: Line[], axis: 'x' | 'y'): number[] {
  return [...new Set(rings.flat().map((point) => point[axis]))].sort((a, b) => a - b);
}

function getValuesBetween(sortedValues: number[], start: number, end: number): number[] {
  const values = sortedValues.filter(
    (value) => value > Math.min(start, end) && value < Math.max(start, end)
  );
  return start < end ? values : values.reverse();
}

/** Splits axis-aligned edges at every raster cell, so that adjacent rings share all their vertices. */
export function createGridSplitter(rings: Line[]): (ring: Line) => Line {
  const gridX = getGridValues(rings, 'x');
  const gridY = getGridValues(rings, 'y');
  return (ring) => [
    ...ring.slice(0, 1),
    ...getConsecutivePairs(ring).flatMap(([start, end]) => [
      ...(start.y === end.y
        ? getValuesBetween(gridX, start.x, end.x).map((x) => ({ x, y: end.y }))
        : []),
      ...(start.x === end.x
        ? getValuesBetween(gridY, start.y, end.y).map((y) => ({ x: end.x, y }))
        : []),
      end
    ])
  ];
}

function relaxVertices(vertices: Vertex[], factor: number): void {
  const moves = vertices.map((vertex) => {
    const centroid = { x: 0, y: 0 };
    for (const neighbor of vertex.neighbors) {
      centroid.x += neighbor.x / vertex.neighbors.size;
      centroid.y += neighbor.y / vertex.neighbors.size;
    }
    return { vertex, target: interpolatePoint(vertex, centroid, factor * vertex.mobility) };
  });
  for (const { vertex, target } of moves) Object.assign(vertex, target);
}

/** Replaces each corner with a quadratic curve, except where more or fewer than two edges meet. */
function roundCorners(vertices: Vertex[]): Line {
  const isClosed = vertices[0] === vertices.at(-1);
  return vertices.flatMap((vertex, index) => {
    const previous = vertices[index - 1] ?? (isClosed ? vertices.at(-2) : undefined);
    const next = vertices[index + 1] ?? (isClosed ? vertices[1] : undefined);
    if (!previous || !next || vertex.neighbors.size !== 2 || vertex.mobility === 0)
      return [{ x: vertex.x, y: vertex.y }];
    const start = interpolatePoint(previous, vertex, 0.5);
    const end = interpolatePoint(vertex, next, 0.5);
    // The last vertex of a ring repeats the first, so it contributes only the closing point.
    const ratios = index === vertices.length - 1 ? [0.125] : [0.125, 0.375, 0.625, 0.875];
    return ratios.map((ratio) =>
      interpolatePoint(
        interpolatePoint(start, vertex, ratio),
        interpolatePoint(vertex, end, ratio),
        ratio
      )
    );
  });
}

/**
 * Smooths `lines` as one graph: a border that two polygons share moves once, which leaves no
 * sliver between them. Returns a map from each input line to its smoothed line.
 */
export function smoothLines(
  lines: Line[],
  isPinned: (point: Point) => boolean,
  shrinkableLines = new Set<Line>()
): Map<Line, Line> {
  const verticesByKey = new Map<string, Vertex>();
  const getVertex = (point: Point, lineMobility: number) => {
    const key = `${point.x},${point.y}`;
    const vertex = verticesByKey.get(key) ?? {
      ...point,
      neighbors: new Set<Vertex>(),
      mobility: isPinned(point) ? 0 : 1
    };
    vertex.mobility = Math.min(vertex.mobility, lineMobility);
    verticesByKey.set(key, vertex);
    return vertex;
  };
  const chains = lines.map((line) => {
    const mobility = shrinkableLines.has(line) ? 1 : line.length / FULL_MOBILITY_VERTEX_COUNT;
    const chain = line.map((point) => getVertex(point, mobility));
    for (const [start, end] of getConsecutivePairs(chain)) {
      start.neighbors.add(end);
      end.neighbors.add(start);
    }
    return { line, chain };
  });
  const movableVertices = [...verticesByKey.values()].filter((vertex) => vertex.neighbors.size > 1);
  for (const factor of SMOOTHING_FACTORS) relaxVertices(movableVertices, factor);
  return new Map(chains.map(({ line, chain }) => [line, roundCorners(chain)]));
}
