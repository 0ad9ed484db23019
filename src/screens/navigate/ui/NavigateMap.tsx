import { skipToken } from '@reduxjs/toolkit/query';
import type { ComponentProps } from 'react';
import { useSelector } from 'react-redux';

import { useListTrackSegmentsQuery } from '@/entities/track';
import { selectGuidance, useTarget } from '@/features/guidance';
import { TileMap } from '@/features/tile-map';

/** Points the map at the guidance target and at the shown saved track. */
export function NavigateMap(props: ComponentProps<typeof TileMap>) {
  const target = useTarget();
  const { shownTrackId } = useSelector(selectGuidance);
  const { currentData: shownSegments } = useListTrackSegmentsQuery(shownTrackId ?? skipToken);
  return (
    <TileMap
      {...props}
      selectedPoiId={target?.id}
      landmark={target?.id === undefined ? target : undefined}
      focusedSegments={shownSegments}
    />
  );
}
