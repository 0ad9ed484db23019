import { useCallback, useMemo } from 'react';

import { projectToMercator, type Coordinates } from '@/shared/geo';

import { useListImportedMapsQuery } from '../api/map-api';
import { BUNDLED_SOURCE, type TileSource } from '../model/tile-source';
import { containsPoint, getBoundsExtent } from '../model/viewport';

/** The imported maps, then the bundled one. `isLoading` is true until the imported ones are known. */
export function useTileSources() {
  const { data, isError } = useListImportedMapsQuery();
  const sources = useMemo<TileSource[]>(
    () => [
      ...(data ?? []).flatMap(({ path, coverage }) => (coverage ? { ...coverage, path } : [])),
      BUNDLED_SOURCE
    ],
    [data]
  );
  return { sources, isLoading: !data && !isError };
}

/** Opens no bundled tile. Everything counts as covered while the imported maps are being listed. */
export function useMapCoverage() {
  const { sources, isLoading } = useTileSources();
  const isCovered = useCallback(
    (coordinates: Coordinates) =>
      isLoading ||
      sources.some(({ bounds }) =>
        containsPoint(getBoundsExtent(bounds), projectToMercator(coordinates))
      ),
    [isLoading, sources]
  );
  return { isCovered };
}
