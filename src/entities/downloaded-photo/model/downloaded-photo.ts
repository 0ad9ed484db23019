import {
  createIllustrationPhoto,
  ILLUSTRATION_SLOTS,
  type Catalog,
  type ContentPhoto,
  type IllustrationView
} from '@/shared/content';
import { getPhotoFileName, type FilePath } from '@/shared/services';

/** A picture is downloaded when its file is here; the user database has no row for it. */
export const DOWNLOADED_PHOTO_DIRECTORY = 'document/hd-photos' satisfies FilePath;

export type DownloadablePhoto = ContentPhoto<IllustrationView>;

export function getDownloadedPhotoPath(remoteKey: string): FilePath {
  return `${DOWNLOADED_PHOTO_DIRECTORY}/${getPhotoFileName(remoteKey)}`;
}

/** The bundled pictures of a species, then every extra that the photo host may hold for it. */
export function listDownloadablePhotos(
  catalog: Pick<Catalog, 'getPhotos'>,
  speciesId: string
): DownloadablePhoto[] {
  const bundledPhotos = catalog.getPhotos(speciesId);
  const extraPhotos = ILLUSTRATION_SLOTS.map((slot) =>
    createIllustrationPhoto(speciesId, slot)
  ).filter(({ id }) => !bundledPhotos.some((photo) => photo.id === id));
  return [...bundledPhotos, ...extraPhotos];
}
