import {
  getDownloadedPhotoPath,
  listDownloadablePhotos,
  useListDownloadedKeysQuery,
  type DownloadablePhoto
} from '@/entities/downloaded-photo';
import { useUserPictures } from '@/entities/user-photo';
import type { Catalog, ContentPhoto, Species } from '@/shared/content';
import { useTranslation } from '@/shared/i18n';
import type { ViewerPicture } from '@/shared/navigation';
import { useDependencies } from '@/shared/store';

export interface SpeciesPicture extends ViewerPicture {
  kind: ContentPhoto['kind'] | 'own';
  /** The carousel's second line: the caption of an illustration, or the credit of a photo. */
  subtitle: string;
}

/** Every picture of `species` in carousel order: bundled, then downloaded, then the user's own. */
export function useSpeciesPictures(species: Species): SpeciesPicture[] {
  const { t } = useTranslation('sheet');
  const { catalog, getImage, services } = useDependencies();
  const { currentData: downloadedKeys } = useListDownloadedKeysQuery(species.id);

  function createContentPicture(photo: DownloadablePhoto, source: number | string): SpeciesPicture {
    const isBoleteSection =
      photo.kind === 'illustration' && photo.view === 'section' && isBolete(catalog, species);
    const view = isBoleteSection ? 'boleteSection' : photo.view;
    const caption = view ? t(`pictureViews.${view}`) : species.sciName;
    const credit = photo.identifiedBy
      ? `${photo.credit} · ${t('identifiedBy', { name: photo.identifiedBy })}`
      : photo.credit;
    return {
      id: photo.id,
      kind: photo.kind,
      source,
      caption,
      subtitle: photo.kind === 'photograph' ? credit : caption,
      credit: `${t(`pictureKinds.${photo.kind}`)} · ${credit}`
    };
  }

  const contentPictures = listDownloadablePhotos(catalog, species.id).flatMap((photo) => {
    if (downloadedKeys?.includes(photo.remoteKey)) {
      const uri = services.fileStore.getUri(getDownloadedPhotoPath(photo.remoteKey));
      return createContentPicture(photo, uri);
    }
    return photo.localAsset ? createContentPicture(photo, getImage(photo.localAsset)) : [];
  });

  const ownPictures = useUserPictures({ speciesId: species.id }).map((picture): SpeciesPicture => ({
    ...picture,
    kind: 'own',
    subtitle: picture.credit
  }));

  return [...contentPictures, ...ownPictures];
}

function isBolete(catalog: Catalog, species: Species): boolean {
  return (
    species.order === 'Boletales' &&
    catalog.getTraitValues(species.id, 'hymenophore').includes('pores')
  );
}
