import { useDeleteTrackMutation, useRestoreTrackMutation } from '@/entities/track';
import { useTranslation } from '@/shared/i18n';
import { useUndoableDeletion } from '@/shared/ui';

export function useWalkDeletion() {
  const { t } = useTranslation('navigate');
  const [deleteRecord] = useDeleteTrackMutation();
  const [restoreRecord] = useRestoreTrackMutation();
  return useUndoableDeletion({ deletedMessage: t('walk.deleted'), deleteRecord, restoreRecord });
}
