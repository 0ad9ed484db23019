import { FOREST } from '@/entities/forest/model';
import type { GeoBounds, MercatorPoint } from '@/shared/geo';
import type { FilePath } from '@/shared/services';

import {
  containsPoint,
  getBoundsExtent,
  intersectsExtent,
  type CameraPose,
  type Extent
} from './viewport';

export interface TileCoverage {
  bounds: GeoBounds;
  /** The zoom levels that have tiles, ascending. */
  levels: number[];
  /** Plain text, possibly empty. */
  attribution: string;
}

export interface TileSource extends TileCoverage {
  /** Null for the bundled map. */
  path: FilePath | null;
}

export const BUNDLED_SOURCE: TileSource = {
  path: null,
  bounds: FOREST.bounds,
  levels: Array.from(
    { length: FOREST.maxZoom - FOREST.minZoom + 1 },
    (_, index) => FOREST.minZoom + index
  ),
  attribution: ''
};

export function getMaxLevel({ levels }: TileCoverage): number {
  return Math.max(...levels);
}

/** The highest level up to `level`, or the lowest that the source has. */
export function chooseLevel({ levels }: TileCoverage, level: number): number {
  return levels.findLast((candidate) => candidate <= level) ?? Math.min(...levels);
}

/** Two levels below its lowest, a map needs more tiles than `listTiles` returns. */
function isDrawableAt({ levels }: TileCoverage, level: number): boolean {
  return level >= Math.min(...levels) - 1;
}

/** The most detailed source under `center`, else in `view`. On a tie the earlier source wins. */
export function chooseSource(sources: TileSource[], center: MercatorPoint, view: Extent) {
  const sortedSources = [...sources].sort(
    (first, second) => getMaxLevel(second) - getMaxLevel(first)
  );
  return (
    sortedSources.find(({ bounds }) => containsPoint(getBoundsExtent(bounds), center)) ??
    sortedSources.find(({ bounds }) => intersectsExtent(getBoundsExtent(bounds), view))
  );
}

/** Like `chooseSource`, but a source without overview levels gives way when the user zooms out. */
export function chooseVisibleSource(sources: TileSource[], pose: CameraPose, view: Extent) {
  const drawableSources = sources.filter((source) => isDrawableAt(source, Math.round(pose.zoom)));
  return chooseSource(drawableSources, pose, view) ?? chooseSource(sources, pose, view);
}
