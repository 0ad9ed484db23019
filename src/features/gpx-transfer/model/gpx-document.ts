import type { Coordinates } from '@/shared/geo';

export interface GpxPoint extends Coordinates {
  /** Milliseconds since the Unix epoch. */
  time: number | null;
}

export interface GpxDescription {
  name: string | null;
  description: string | null;
}

export type GpxWaypoint = GpxPoint & GpxDescription;

export interface GpxRoute extends GpxDescription {
  points: GpxPoint[];
}

export interface GpxTrack extends GpxDescription {
  segments: GpxPoint[][];
}

/** Empty routes, tracks and segments are kept as the file has them. */
export interface GpxDocument {
  waypoints: GpxWaypoint[];
  routes: GpxRoute[];
  tracks: GpxTrack[];
}

/** The `creator` attribute of the app's own files. */
export const GPX_CREATOR = 'Boletarium';

export const GPX_LIMITS = {
  /** UTF-16 code units. A file of at most this many bytes is always within the limit. */
  textLength: 25_000_000,
  waypointCount: 10_000,
  /** Route points and track points together. */
  pointCount: 200_000,
  /** Routes, tracks and segments together. */
  lineCount: 10_000,
  elementDepth: 64
};
