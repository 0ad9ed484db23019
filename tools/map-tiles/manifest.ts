import { unprojectFromMercator } from '@/shared/geo';

import { FOREST } from './forest';
import type { Geodata } from './geodata';
import { computeStatistics } from './statistics';
import {
  COLORS,
  LINE_STYLES,
  PATH_STYLES,
  STAND_STYLES,
  TILE_SIZE_DP,
  TILE_SIZE_PIXELS
} from './style';

function toLandmark({ name, shape }: Geodata['junctions'][number]) {
  const { lat, lon } = unprojectFromMercator(shape);
  return { name, lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** Returns what the app needs to know about the map without opening the tiles. */
export function createManifest(geodata: Geodata) {
  const { bounds, minZoom, maxZoom, tileFileName, attribution } = FOREST;
  const { contour, outline, stream, railway, main_road: mainRoad } = LINE_STYLES;
  return {
    name: geodata.outline.name,
    tileFileName,
    attribution,
    bounds,
    minZoom,
    maxZoom,
    tileSizePixels: TILE_SIZE_PIXELS,
    tileSizeDp: TILE_SIZE_DP,
    legend: {
      background: COLORS.background,
      builtUpArea: COLORS.builtUpArea,
      junction: COLORS.junction,
      treeGroups: Object.fromEntries(
        Object.entries(STAND_STYLES).map(([treeGroup, { color }]) => [treeGroup, color])
      ),
      paths: PATH_STYLES,
      lines: { mainRoad, railway, stream, contour, outline }
    },
    statistics: computeStatistics(geodata),
    junctions: geodata.junctions.map(toLandmark),
    villages: geodata.villages.map(toLandmark)
  };
}
