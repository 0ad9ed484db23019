import {
  projectToMercator,
  type Coordinates,
  type GeoBounds,
  type MercatorPoint
} from '@/shared/geo';

export const TILE_SIZE = 256;
const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
export const WALKING_ZOOM = 15;

const FIT_PADDING = 56;

/** The point at the centre of the view, and a fractional zoom. */
export interface CameraPose extends MercatorPoint {
  zoom: number;
}

/** In dp. `top` and `bottom` are the heights that controls cover. */
export interface MapFrame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

/** In Mercator units. */
export interface Extent {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** XYZ scheme: `row` 0 is the northernmost. */
export interface TileAddress {
  level: number;
  column: number;
  row: number;
}

export const WORLD_EXTENT: Extent = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

/** Width of the world in dp. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Keeps the point at `offset`, in dp from the centre of the view, stationary. */
export function zoomAround(
  pose: CameraPose,
  offset: MercatorPoint,
  zoomChange: number
): CameraPose {
  'worklet';
  const zoom = clampValue(pose.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 / getWorldSize(pose.zoom) - 1 / getWorldSize(zoom);
  return { x: pose.x + offset.x * shift, y: pose.y + offset.y * shift, zoom };
}

/** Puts `point` at the centre of the part of the view that no control covers. */
export function centerOnPoint({ x, y }: MercatorPoint, zoom: number, frame: MapFrame): CameraPose {
  return { x, y: y + (frame.bottom - frame.top) / 2 / getWorldSize(zoom), zoom };
}

export function fitExtent(extent: Extent, frame: MapFrame, maxZoom: number): CameraPose {
  const { minX, minY, maxX, maxY } = extent;
  const width = Math.max(FIT_PADDING, frame.width - 2 * FIT_PADDING);
  const height = Math.max(FIT_PADDING, frame.height - frame.top - frame.bottom - 2 * FIT_PADDING);
  const zoom = Math.log2(Math.min(width / (maxX - minX), height / (maxY - minY)) / TILE_SIZE);
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  return centerOnPoint(center, clampValue(zoom, MIN_ZOOM, maxZoom), frame);
}

/** The part of the view that no control covers. */
export function getUncoveredExtent({ x, y, zoom }: CameraPose, frame: MapFrame): Extent {
  const worldSize = getWorldSize(zoom);
  return {
    minX: x - frame.width / 2 / worldSize,
    maxX: x + frame.width / 2 / worldSize,
    minY: y - (frame.height / 2 - frame.top) / worldSize,
    maxY: y + (frame.height / 2 - frame.bottom) / worldSize
  };
}

export function getPointsExtent(points: MercatorPoint[]): Extent {
  const extent = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    extent.minX = Math.min(extent.minX, x);
    extent.maxX = Math.max(extent.maxX, x);
    extent.minY = Math.min(extent.minY, y);
    extent.maxY = Math.max(extent.maxY, y);
  }
  return extent;
}

export function getCoordinatesExtent(coordinates: Coordinates[]): Extent {
  return getPointsExtent(coordinates.map((point) => projectToMercator(point)));
}

export function getBoundsExtent({ west, south, east, north }: GeoBounds): Extent {
  return getCoordinatesExtent([
    { lat: north, lon: west },
    { lat: south, lon: east }
  ]);
}

export function containsPoint(extent: Extent, { x, y }: MercatorPoint): boolean {
  return x >= extent.minX && x <= extent.maxX && y >= extent.minY && y <= extent.maxY;
}

export function intersectsExtent(first: Extent, second: Extent): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

/** Returns no tile above this count, which a map without overview levels reaches when zoomed out. */
const MAX_TILE_COUNT = 120;

/** The tiles of `level` that lie in both extents. */
export function listTiles(level: number, view: Extent, coverage: Extent): TileAddress[] {
  const scale = 2 ** level;
  const firstColumn = Math.floor(Math.max(view.minX, coverage.minX, 0) * scale);
  const firstRow = Math.floor(Math.max(view.minY, coverage.minY, 0) * scale);
  const columnCount = Math.ceil(Math.min(view.maxX, coverage.maxX, 1) * scale) - firstColumn;
  const rowCount = Math.ceil(Math.min(view.maxY, coverage.maxY, 1) * scale) - firstRow;
  if (columnCount <= 0 || rowCount <= 0 || columnCount * rowCount > MAX_TILE_COUNT) return [];
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    level,
    column: firstColumn + (index % columnCount),
    row: firstRow + Math.floor(index / columnCount)
  }));
}
