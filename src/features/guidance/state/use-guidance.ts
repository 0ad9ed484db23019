import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { usePois, type NamedPoint } from '@/entities/poi';
import { useListTrackSegmentsQuery } from '@/entities/track';
import { useFindActiveTrackQuery } from '@/features/track-recording';
import { useAppDispatch } from '@/shared/store';

import { changeGuidance, selectGuidance, type GuidanceState } from './guidance-slice';

/** `id` is set for one of the user's points. */
export type TargetPoint = NamedPoint & { id?: string };

/** Undefined without a target, and when its point has been deleted. */
export function useTarget(): TargetPoint | undefined {
  const { target } = useSelector(selectGuidance);
  const pois = usePois();
  if (!target) return undefined;
  return 'poiId' in target ? pois.find((poi) => poi.id === target.poiId) : target.landmark;
}

/** Returns a function that applies `changes` and opens the Navigate tab. */
export function useOpenGuidance() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (changes: Partial<GuidanceState>) => {
    dispatch(changeGuidance(changes));
    navigation.navigate('Tabs', { screen: 'Navigate' }, { pop: true });
  };
}

/** The segments of the track in progress and of the shown saved track. */
export function useVisibleTrackSegments() {
  const { shownTrackId } = useSelector(selectGuidance);
  const { activeTrackId } = useFindActiveTrackQuery(undefined, {
    selectFromResult: ({ data }) => ({ activeTrackId: data?.id })
  });
  const activeSegments = useTrackSegments(activeTrackId);
  const shownSegments = useTrackSegments(shownTrackId === activeTrackId ? null : shownTrackId);
  return useMemo(
    () => [...(shownSegments ?? []), ...(activeSegments ?? [])],
    [activeSegments, shownSegments]
  );
}

function useTrackSegments(trackId: string | null | undefined) {
  return useListTrackSegmentsQuery(trackId ?? skipToken, {
    selectFromResult: ({ currentData }) => ({ currentData })
  }).currentData;
}
