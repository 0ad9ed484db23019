import { projectToMercator } from '@/shared/geo';

import { FOREST } from './forest';
import type { Geodata } from './geodata';
import { getBoundingBox, resampleLine, type Box, type Line, type Point } from './geometry';
import { createGridSplitter, smoothLines } from './smoothing';
import { createGapStands } from './stand-gaps';
import { TILE_SIZE_DP } from './style';

const { west, south, east, north } = FOREST.bounds;
const MERCATOR_BOUNDS = getBoundingBox([
  projectToMercator({ lat: north, lon: west }),
  projectToMercator({ lat: south, lon: east })
]);
// About 65 m, the cell size of the elevation model, in Mercator units.
const CONTOUR_SAMPLE_SPACING = 2.5e-6;

function isOnBounds({ x, y }: Point): boolean {
  const { left, top, right, bottom } = MERCATOR_BOUNDS;
  return x <= left || x >= right || y <= top || y >= bottom;
}

/** Removes the raster steps from the stands and the contours. */
export function smoothGeodata(geodata: Geodata): Geodata {
  const splitRing = createGridSplitter(geodata.stands.flatMap((stand) => stand.shape));
  const splitStands = geodata.stands.map((stand) => ({
    ...stand,
    shape: stand.shape.map(splitRing)
  }));
  const gapStands = createGapStands(splitStands);
  const stands = [...splitStands, ...gapStands];
  const smoothedRings = smoothLines(
    stands.flatMap((stand) => stand.shape),
    isOnBounds,
    new Set(gapStands.flatMap((stand) => stand.shape))
  );
  const contours = geodata.contours.map(({ shape }) => [
    ...resampleLine(shape, CONTOUR_SAMPLE_SPACING),
    ...shape.slice(-1)
  ]);
  return {
    ...geodata,
    stands: stands.map((stand) => ({
      ...stand,
      shape: stand.shape.map((ring) => smoothedRings.get(ring) ?? ring)
    })),
    contours: contours.flatMap((contour) =>
      [...smoothLines([contour], isOnBounds).values()].map((shape) => ({ shape }))
    )
  };
}

/** Geodata of one zoom level, in dp from the corner of its first tile. */
export interface Scene extends Geodata {
  zoom: number;
  firstColumn: number;
  firstRow: number;
  frame: Box;
  areaLabels: { lines: string[]; shape: Point }[];
}

export function createScene(geodata: Geodata, zoom: number): Scene {
  const tileCount = 2 ** zoom;
  const firstColumn = Math.floor(MERCATOR_BOUNDS.left * tileCount);
  const firstRow = Math.floor(MERCATOR_BOUNDS.top * tileCount);
  // Skia computes in 32-bit floats, which cannot resolve a pixel in world coordinates.
  const scalePoint = ({ x, y }: Point) => ({
    x: (x * tileCount - firstColumn) * TILE_SIZE_DP,
    y: (y * tileCount - firstRow) * TILE_SIZE_DP
  });
  const scaleLine = (line: Line) => line.map(scalePoint);
  const scalePolygon = (rings: Line[]) => rings.map(scaleLine);
  const scaleLayer = <Shape, Feature>(
    features: (Feature & { shape: Shape })[],
    scaleShape: (shape: Shape) => Shape
  ) => features.map((feature) => ({ ...feature, shape: scaleShape(feature.shape) }));
  const { left, top, right, bottom } = MERCATOR_BOUNDS;
  return {
    zoom,
    firstColumn,
    firstRow,
    frame: getBoundingBox(
      scaleLine([
        { x: left, y: top },
        { x: right, y: bottom }
      ])
    ),
    areaLabels: FOREST.areaLabels.map((label) => ({
      lines: label.lines,
      shape: scalePoint(projectToMercator(label))
    })),
    outline: { ...geodata.outline, shape: scalePolygon(geodata.outline.shape) },
    stands: scaleLayer(geodata.stands, scalePolygon),
    builtUpAreas: scaleLayer(geodata.builtUpAreas, scalePolygon),
    paths: scaleLayer(geodata.paths, scaleLine),
    watercourses: scaleLayer(geodata.watercourses, scaleLine),
    roads: scaleLayer(geodata.roads, scaleLine),
    contours: scaleLayer(geodata.contours, scaleLine),
    junctions: scaleLayer(geodata.junctions, scalePoint),
    villages: scaleLayer(geodata.villages, scalePoint)
  };
}
