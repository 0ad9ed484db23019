import { useCallback, useMemo } from 'react';

import type { RecordOwner } from '@/entities/record-owner';
import { useFormatters, useTranslation } from '@/shared/i18n';
import type { ViewerPicture } from '@/shared/navigation';
import { useDependencies } from '@/shared/store';

import { useListOwnerPhotosQuery } from '../api/user-photo-api';
import { getUserPhotoPath, type UserPhoto } from '../model';

export function useViewerPictureFactory() {
  const { t } = useTranslation('records');
  const { formatDate } = useFormatters();
  const { fileStore } = useDependencies().services;
  return useCallback(
    (photo: UserPhoto): ViewerPicture => ({
      id: photo.id,
      source: fileStore.getUri(getUserPhotoPath(photo)),
      caption: t('photos.title'),
      credit: formatDate(photo.takenAt)
    }),
    [fileStore, formatDate, t]
  );
}

/** The photos of `owner`, newest first, for a carousel or the photo viewer. */
export function useUserPictures(owner: RecordOwner): ViewerPicture[] {
  const { currentData: photos } = useListOwnerPhotosQuery(owner);
  const createViewerPicture = useViewerPictureFactory();
  return useMemo(() => photos?.map(createViewerPicture) ?? [], [photos, createViewerPicture]);
}
