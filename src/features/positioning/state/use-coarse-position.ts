import { useState } from 'react';

import { getDistanceMeters, type Coordinates } from '@/shared/geo';

import { usePositionSelector } from './use-position';

/** The current position, updated only after a move of `stepM`, for work that is too slow per fix. */
export function useCoarsePosition(stepM: number): Coordinates | null {
  const [anchor, setAnchor] = useState<Coordinates | null>(null);
  const coarsePosition = usePositionSelector((position) => {
    if (!position || position.isStale) return null;
    return anchor && getDistanceMeters(anchor, position) < stepM ? anchor : position;
  });
  if (coarsePosition && coarsePosition !== anchor) setAnchor(coarsePosition);
  return coarsePosition;
}
