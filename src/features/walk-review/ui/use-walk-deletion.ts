import { useTranslation } from 'react-i18next';

import { useDeleteTrackMutation, useRestoreTrackMutation } from '@/entities/track';
import { useUndoableDeletion } from '@/shared/ui';

export function useWalkDeletion() {
  const { t } = useTranslation('navigate');
  const [deleteRecord] = useDeleteTrackMutation();
  const [restoreRecord] = useRestoreTrackMutation();
  return useUndoableDeletion({ deletedMessage: t('walk.deleted'), deleteRecord, restoreRecord });
}
