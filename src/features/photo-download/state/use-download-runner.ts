import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { useTranslation } from '@/shared/i18n';
import { baseApi, useAppDispatch, useDependencies } from '@/shared/store';
import { useSnackbar } from '@/shared/ui';

import { deletePartialDownloads, downloadPhotos } from '../api/download-photos';
import { getFailureReason, type FailureReason } from '../model/download-error';
import {
  changeConnectionType,
  endDownload,
  reportProgress,
  selectActivePlan
} from './photo-download-slice';
import { useDownloadAccess } from './use-download-access';

/** Runs the active download for as long as the app is open, whichever screen shows. */
export function useDownloadRunner(): void {
  const { t } = useTranslation('downloads');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { fileStore, networkMonitor } = useDependencies().services;
  const { services } = useDownloadAccess();
  const activePlan = useSelector(selectActivePlan);

  useEffect(
    () => networkMonitor.subscribe((type) => dispatch(changeConnectionType(type))),
    [networkMonitor, dispatch]
  );

  useEffect(() => {
    // A failure needs no message: the directory is purgeable, and the next start tries again.
    deletePartialDownloads(fileStore).catch(() => undefined);
  }, [fileStore]);

  const reportEnd = useEffectEvent((failure?: FailureReason | 'interrupted') => {
    dispatch(endDownload(failure));
    showSnackbar(failure ? t(`failures.${failure}`) : t('finished'));
  });

  useEffect(() => {
    if (!activePlan) return;
    if (!services) return reportEnd('interrupted');
    const controller = new AbortController();
    const { signal } = controller;
    downloadPhotos(services, activePlan, {
      signal,
      onProgress: (progress) => signal.aborted || dispatch(reportProgress(progress))
    })
      .then(
        () => signal.aborted || reportEnd(),
        (error: unknown) => signal.aborted || reportEnd(getFailureReason(error))
      )
      .finally(() => dispatch(baseApi.util.invalidateTags(['DownloadedPhoto'])));
    return () => controller.abort();
  }, [activePlan, services, dispatch]);
}
