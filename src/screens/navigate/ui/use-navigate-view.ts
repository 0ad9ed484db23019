import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectSettings } from '@/entities/settings';
import { selectGuidance } from '@/features/guidance';
import { usePositionSelector } from '@/features/positioning';
import { useMapCoverage, useSourceRequest } from '@/features/tile-map';

export type NavigateView = 'map' | 'compass';

/** Switches to the compass when the user leaves the tiles, and to the map to show a saved track. */
export function useNavigateView() {
  const { locationEnabled } = useSelector(selectSettings);
  const { shownTrackId } = useSelector(selectGuidance);
  const { isCovered } = useMapCoverage();
  const { requestedSource } = useSourceRequest();
  const isOutsideMap = usePositionSelector((position) => position !== null && !isCovered(position));
  const [view, setView] = useState<NavigateView>(isOutsideMap ? 'compass' : 'map');
  const [previous, setPrevious] = useState({ isOutsideMap, shownTrackId });

  if (previous.isOutsideMap !== isOutsideMap || previous.shownTrackId !== shownTrackId) {
    setPrevious({ isOutsideMap, shownTrackId });
    if (previous.isOutsideMap !== isOutsideMap && isOutsideMap) setView('compass');
    else if (previous.shownTrackId !== shownTrackId && shownTrackId !== null) setView('map');
  }
  if (requestedSource && view !== 'map') setView('map');

  return { view: locationEnabled ? view : 'compass', setView, isOutsideMap };
}
