import { useEffect } from 'react';

import { useDownloadRunner } from '@/features/photo-download';
import { useTrackRecorder } from '@/features/track-recording';
import { useTranslation } from '@/shared/i18n';
import { useDependencies } from '@/shared/store';
import { useSnackbar } from '@/shared/ui';

import type { AppStore } from './store/create-store';
import { persistState } from './store/persistence';
import { useStartupRecovery } from './use-startup-recovery';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export function AppEffects({ store }: { store: AppStore }) {
  const { t } = useTranslation('common');
  const { database } = useDependencies();
  const showSnackbar = useSnackbar();

  useEffect(
    () => persistState(store, database, () => showSnackbar(t('saveFailed'))),
    [store, database, showSnackbar, t]
  );

  useStartupRecovery();
  useDownloadRunner();
  useTrackRecorder();

  return null;
}
