import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useIsForeground, useLocationStatus, watchFixes } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch, useDependencies } from '@/shared/store';

import { useFindActiveTrackQuery } from '../api/recording-api';
import { recordFixes } from '../api/track-task';
import { changeRecording, selectRecording } from './recording-slice';
import { useRecordingRefresh } from './use-recording-refresh';

const KEEP_AWAKE_TAG = 'track-recording';

/** Runs the location updates while the database has a track in progress, also after a restart. */
export function useTrackRecorder() {
  const { t } = useTranslation('navigate');
  const { services } = useDependencies();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const { isPaused, isForegroundOnly } = useSelector(selectRecording);
  const { trackId, isLoaded } = useFindActiveTrackQuery(undefined, {
    selectFromResult: ({ data }) => ({ trackId: data?.id, isLoaded: data !== undefined })
  });
  const isRequested = trackId !== undefined && !isPaused;
  const status = useLocationStatus(isRequested && isForeground);
  const shouldRecord = isRequested && status === 'granted';
  const shouldStop = isLoaded && !shouldRecord && !(isRequested && status === 'unknown');

  useRecordingRefresh(isForeground ? trackId : undefined);

  // No cleanup: the updates must outlive the React tree, which Android unmounts with the activity.
  useEffect(() => {
    const { locationProvider } = services;
    // After a failed stop, the task stops itself at its next fix.
    if (shouldStop) locationProvider.stopBackgroundUpdates().catch(() => undefined);
    // Android refuses to start a foreground service from the background.
    if (!shouldRecord || !isForeground) return;
    void locationProvider
      .startBackgroundUpdates({ title: t('track.notification'), body: t('track.notificationBody') })
      .then((isStarted) => dispatch(changeRecording({ isForegroundOnly: !isStarted })));
  }, [dispatch, isForeground, services, shouldRecord, shouldStop, t]);

  useEffect(() => {
    if (!shouldRecord || !isForegroundOnly || !isForeground) return;
    // Recording continues when the system denies the wake lock.
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    const stopWatch = watchFixes(services.locationProvider, 'high', (fix) => {
      void recordFixes(services, [fix]);
    });
    return () => {
      stopWatch();
      activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(() => undefined);
    };
  }, [isForeground, isForegroundOnly, services, shouldRecord]);
}

/** Pauses the recording while the caller is mounted. */
export function useRecordingPause() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(changeRecording({ isPaused: true }));
    return () => void dispatch(changeRecording({ isPaused: false }));
  }, [dispatch]);
}
