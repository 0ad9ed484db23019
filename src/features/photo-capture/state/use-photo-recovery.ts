import { useTranslation } from '@/shared/i18n';
import { useSnackbar } from '@/shared/ui';

import { useRecoverPhotosMutation } from '../api/photo-capture-api';

/** The returned function attaches the photo of a pick during which Android destroyed the activity. */
export function usePhotoRecovery(): () => Promise<void> {
  const { t } = useTranslation('records');
  const showSnackbar = useSnackbar();
  const [recoverPhotos] = useRecoverPhotosMutation();
  return async () => {
    const { data } = await recoverPhotos();
    if (!data) showSnackbar(t('photos.addFailed'));
    else if (data.addedCount > 0) showSnackbar(t('photos.added', { count: data.addedCount }));
  };
}
