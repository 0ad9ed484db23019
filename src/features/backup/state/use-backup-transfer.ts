import { useRef, useState } from 'react';

import { useTranslation } from '@/shared/i18n';
import { baseApi, RECORD_TAGS, useAppDispatch, useDependencies } from '@/shared/store';

import { exportBackup } from '../api/export-backup';
import { importBackup } from '../api/import-backup';
import { BackupError } from '../model/backup-error';

export type BackupStatus =
  | { phase: 'idle' }
  | { phase: 'exporting' | 'importing'; progress: number }
  | { phase: 'finished'; isError: boolean; title: string; message?: string };

const IDLE_STATUS: BackupStatus = { phase: 'idle' };

export function useBackupTransfer() {
  const { t } = useTranslation('settings');
  const dependencies = useDependencies();
  const { documentPicker, fileSharing } = dependencies.services;
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<BackupStatus>(IDLE_STATUS);
  const isRunning = useRef(false);

  // File calls are synchronous on a phone, so only a timer returns control to the renderer.
  const createProgressListener = (phase: 'exporting' | 'importing') => (progress: number) => {
    setStatus({ phase, progress });
    return new Promise<void>((resolve) => setTimeout(resolve));
  };

  async function runTransfer(failureTitle: string, transfer: () => Promise<BackupStatus>) {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      setStatus(await transfer());
    } catch (error) {
      const message = t(`backup.errors.${error instanceof BackupError ? error.code : 'failed'}`);
      setStatus({ phase: 'finished', isError: true, title: failureTitle, message });
    } finally {
      isRunning.current = false;
    }
  }

  const startExport = () =>
    runTransfer(t('backup.exportFailed'), async () => {
      const reportProgress = createProgressListener('exporting');
      await reportProgress(0);
      const { path, missingPhotoCount: count } = await exportBackup(dependencies, reportProgress);
      await fileSharing.shareFile(path, { mimeType: 'application/zip', title: t('backup.export') });
      if (count === 0) return IDLE_STATUS;
      return { phase: 'finished', isError: true, title: t('backup.missingPhotos', { count }) };
    });

  const startImport = () =>
    runTransfer(t('backup.importFailed'), async () => {
      const document = await documentPicker.pickDocument();
      if (!document) return IDLE_STATUS;
      const reportProgress = createProgressListener('importing');
      await reportProgress(0);
      const count = await importBackup(dependencies, document, reportProgress);
      dispatch(baseApi.util.invalidateTags([...RECORD_TAGS]));
      const title = count === 0 ? t('backup.nothingNew') : t('backup.imported', { count });
      return { phase: 'finished', isError: false, title };
    });

  return { status, startExport, startImport };
}
