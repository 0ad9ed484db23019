import { getMetersPerMercatorUnit, unprojectFromMercator } from '@/shared/geo';

import type { Geodata } from './geodata';
import {
  getBoundingBox,
  getConsecutivePairs,
  getLength,
  getScanlineIntervals,
  interpolatePoint,
  type Line,
  type Point,
  type Polygon
} from './geometry';
import { TREE_GROUPS } from './style';

// About 10 m in Mercator units.
const SCANLINE_SPACING = 4e-7;
const SQUARE_METERS_PER_HECTARE = 10_000;

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getGroundScale(y: number): number {
  return getMetersPerMercatorUnit(unprojectFromMercator({ x: 0, y }).lat);
}

/** Measures shapes inside `outline` by integrating over horizontal scanlines. */
function createClippedMeasurer(outline: Polygon) {
  const { top, bottom } = getBoundingBox(outline.flat());
  const scanlines = Array.from(
    { length: Math.ceil((bottom - top) / SCANLINE_SPACING) },
    (_, index) => {
      const y = top + (index + 0.5) * SCANLINE_SPACING;
      return { y, intervals: getScanlineIntervals(outline, y) };
    }
  );
  const isInside = ({ x, y }: Point) =>
    scanlines[Math.floor((y - top) / SCANLINE_SPACING)]?.intervals.some(
      ([start, end]) => x >= start && x <= end
    ) ?? false;

  const getHectares = (polygon: Polygon) => {
    const box = getBoundingBox(polygon.flat());
    const areas = scanlines
      .filter(({ y }) => y >= box.top && y <= box.bottom)
      .map(({ y, intervals }) => {
        const overlaps = getScanlineIntervals(polygon, y).flatMap(([start, end]) =>
          intervals.map(([left, right]) =>
            Math.max(0, Math.min(end, right) - Math.max(start, left))
          )
        );
        return getSum(overlaps) * SCANLINE_SPACING * getGroundScale(y) ** 2;
      });
    return getSum(areas) / SQUARE_METERS_PER_HECTARE;
  };

  const getKilometers = (line: Line) => {
    const lengths = getConsecutivePairs(line).map(([start, end]) => {
      const length = getLength(start, end);
      const stepCount = Math.max(1, Math.ceil(length / SCANLINE_SPACING));
      const midpoints = Array.from({ length: stepCount }, (_, index) =>
        interpolatePoint(start, end, (index + 0.5) / stepCount)
      );
      return (midpoints.filter(isInside).length / stepCount) * length * getGroundScale(start.y);
    });
    return getSum(lengths) / 1000;
  };
  return { isInside, getHectares, getKilometers };
}

/** Every figure covers only what lies inside the outline; `share` is a fraction of the wooded area. */
export function computeStatistics({
  outline,
  stands,
  paths,
  junctions
}: Pick<Geodata, 'outline' | 'stands' | 'paths' | 'junctions'>) {
  const { isInside, getHectares, getKilometers } = createClippedMeasurer(outline.shape);
  const groups = TREE_GROUPS.map((treeGroup) => ({
    treeGroup,
    hectares: getSum(
      stands
        .filter((stand) => stand.tree_group === treeGroup)
        .map(({ shape }) => getHectares(shape))
    )
  }));
  const woodedHectares = getSum(groups.map(({ hectares }) => hectares));
  return {
    outlineHectares: Math.round(getHectares(outline.shape)),
    woodedHectares: Math.round(woodedHectares),
    treeGroups: groups
      .filter(({ hectares }) => hectares > 0)
      .sort((a, b) => b.hectares - a.hectares)
      .map(({ treeGroup, hectares }) => ({
        treeGroup,
        hectares: Math.round(hectares),
        share: Number((hectares / woodedHectares).toFixed(4))
      })),
    pathKilometers: Math.round(getSum(paths.map(({ shape }) => getKilometers(shape)))),
    junctionCount: junctions.filter(({ shape }) => isInside(shape)).length
  };
}
