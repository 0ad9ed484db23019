import { useMemo } from 'react';

import type { Poi } from '@/entities/poi';
import { projectToMercator, type MercatorPoint } from '@/shared/geo';

import { clusterPoints, type Cluster } from '../model/clusters';
import { containsPoint } from '../model/viewport';
import type { Viewport } from './camera';

export type Marker = Cluster<MercatorPoint & { poi: Poi }>;

/** The clusters in the viewport. The selected point is never clustered, and comes last. */
export function useMarkers(
  pois: Poi[],
  selectedPoiId: string | undefined,
  { level, extent }: Viewport
): Marker[] {
  const points = useMemo(() => pois.map((poi) => ({ ...projectToMercator(poi), poi })), [pois]);
  const markers = useMemo(
    () => [
      ...clusterPoints(
        points.filter(({ poi }) => poi.id !== selectedPoiId),
        level
      ),
      ...clusterPoints(
        points.filter(({ poi }) => poi.id === selectedPoiId),
        level
      )
    ],
    [level, points, selectedPoiId]
  );
  return useMemo(
    () => markers.filter((marker) => containsPoint(extent, marker)),
    [extent, markers]
  );
}
