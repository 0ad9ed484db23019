import { useSyncExternalStore } from 'react';

import { usePois } from '@/entities/poi';
import { useFindActiveTrackQuery } from '@/features/track-recording';
import { useDependencies } from '@/shared/store';

import { findReturnPoints } from '../model/guidance';

const TIME_STEP_MS = 600_000;

function subscribeToTime(listener: () => void) {
  const timer = setInterval(listener, TIME_STEP_MS);
  return () => clearInterval(timer);
}

/** The start point and the car of the current outing. */
export function useReturnPoints() {
  const { clock } = useDependencies().services;
  const time = useSyncExternalStore(
    subscribeToTime,
    () => Math.floor(clock.getTime() / TIME_STEP_MS) * TIME_STEP_MS
  );
  const { startPoiId } = useFindActiveTrackQuery(undefined, {
    selectFromResult: ({ data }) => ({ startPoiId: data?.startPoiId })
  });
  return findReturnPoints(usePois(), time, startPoiId);
}
