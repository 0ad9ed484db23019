import { useState } from 'react';

import { getDistanceMeters, type Coordinates } from '@/shared/geo';

import { usePositionSelector, usePositionStore } from './use-position';

/** The current position, updated only after a move of `stepM`, for work that is too slow per fix. */
export function useCoarsePosition(stepM: number): Coordinates | null {
  const store = usePositionStore();
  const [anchor, setAnchor] = useState<Coordinates | null>(null);
  const state = usePositionSelector((position) => {
    if (!position || position.isStale) return 'missing';
    return anchor && getDistanceMeters(anchor, position) < stepM ? 'near' : 'moved';
  });
  if (state === 'moved') setAnchor(store.getValue());
  return state === 'missing' ? null : anchor;
}
