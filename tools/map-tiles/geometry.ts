import type { MercatorPoint } from '@/shared/geo';

export type Point = MercatorPoint;
export type Line = Point[];
/** Closed rings; the first is the exterior. */
export type Polygon = Line[];
export type Interval = [start: number, end: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getBoundingBox(points: Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function createBox({ x, y }: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function doBoxesIntersect(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function getConsecutivePairs<T>(items: T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] as T, item]);
}

export function getLength(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

/** Returns points at equal intervals of `spacing` along `line`, from its first point. */
export function resampleLine(line: Line, spacing: number): Line {
  const samples: Line = [];
  let offset = 0;
  for (const [start, end] of getConsecutivePairs(line)) {
    const length = getLength(start, end);
    for (; offset < length; offset += spacing)
      samples.push(interpolatePoint(start, end, offset / length));
    offset -= length;
  }
  return samples;
}

/** Returns the x intervals of the horizontal line at `y` that lie inside `polygon`. */
export function getScanlineIntervals(polygon: Polygon, y: number): Interval[] {
  const crossings: number[] = [];
  for (const ring of polygon) {
    ring.forEach((start, index) => {
      const end = ring[index + 1];
      if (end && start.y <= y !== end.y <= y)
        crossings.push(interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x);
    });
  }
  return getConsecutivePairs(crossings.sort((a, b) => a - b)).filter((_, index) => index % 2 === 0);
}
