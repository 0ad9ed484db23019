import { useEffect } from 'react';

import { TRACK_LIST_TAG } from '@/entities/track';
import { useTranslation } from '@/shared/i18n';
import { baseApi, useAppDispatch, useDependencies } from '@/shared/store';
import { useSnackbar } from '@/shared/ui';

import { getWriteResultStore } from '../api/track-task';

/** Reloads what the task writes for `trackId`. Pass undefined while nothing is on screen. */
export function useRecordingRefresh(trackId: string | undefined) {
  const { t } = useTranslation('common');
  const { locationProvider } = useDependencies().services;
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    if (trackId === undefined) return;
    const { invalidateTags } = baseApi.util;
    const trackTags = [TRACK_LIST_TAG, { type: 'Track', id: trackId } as const];
    const store = getWriteResultStore(locationProvider);
    let isFailureReported = false;

    dispatch(invalidateTags([...trackTags, 'Poi']));
    return store.subscribe(() => {
      const result = store.getValue();
      if (result === 'failed') {
        if (!isFailureReported) showSnackbar(t('saveFailed'));
      } else {
        if (result === null || result.hasNewPoints) dispatch(invalidateTags(trackTags));
        if (result?.isStartChanged) dispatch(invalidateTags(['Poi']));
      }
      isFailureReported = result === 'failed';
    });
  }, [dispatch, locationProvider, showSnackbar, t, trackId]);
}
