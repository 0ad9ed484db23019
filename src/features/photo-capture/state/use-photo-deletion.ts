import { useDeleteUserPhotoMutation, useRestoreUserPhotoMutation } from '@/entities/user-photo';
import { useTranslation } from '@/shared/i18n';
import { useUndoableDeletion } from '@/shared/ui';

export function usePhotoDeletion() {
  const { t } = useTranslation('records');
  const [deleteRecord] = useDeleteUserPhotoMutation();
  const [restoreRecord] = useRestoreUserPhotoMutation();
  return useUndoableDeletion({ deletedMessage: t('photos.deleted'), deleteRecord, restoreRecord });
}
