import { useDeletePoiMutation, useRestorePoiMutation } from '@/entities/poi';
import { useTranslation } from '@/shared/i18n';
import { useUndoableDeletion } from '@/shared/ui';

export function usePoiDeletion() {
  const { t } = useTranslation('places');
  const [deleteRecord] = useDeletePoiMutation();
  const [restoreRecord] = useRestorePoiMutation();
  return useUndoableDeletion({ deletedMessage: t('deleted'), deleteRecord, restoreRecord });
}
