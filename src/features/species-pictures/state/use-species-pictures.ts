import { useTranslation } from 'react-i18next';

import { useUserPictures } from '@/entities/user-photo';
import type { Catalog, ContentPhoto, Species } from '@/shared/content';
import type { ViewerPicture } from '@/shared/navigation';
import { useDependencies } from '@/shared/store';

export interface SpeciesPicture extends ViewerPicture {
  kind: ContentPhoto['kind'] | 'own';
}

/** Every picture of `species` in carousel order: bundled, then downloaded, then the user's own. */
export function useSpeciesPictures(species: Species): SpeciesPicture[] {
  const { t } = useTranslation('sheet');
  const { catalog, getImage } = useDependencies();

  function createContentPicture(photo: ContentPhoto, source: number | string): SpeciesPicture {
    const isBoleteSection =
      photo.kind === 'illustration' && photo.view === 'section' && isBolete(catalog, species);
    const view = isBoleteSection ? 'boleteSection' : photo.view;
    return {
      id: photo.id,
      kind: photo.kind,
      source,
      caption: view ? t(`pictureViews.${view}`) : species.sciName,
      credit: `${t(`pictureKinds.${photo.kind}`)} · ${photo.credit}`
    };
  }

  const bundledPictures = catalog
    .getPhotos(species.id)
    .flatMap((photo) =>
      photo.localAsset ? [createContentPicture(photo, getImage(photo.localAsset))] : []
    );

  const ownPictures = useUserPictures({ speciesId: species.id }).map((picture): SpeciesPicture => ({
    ...picture,
    kind: 'own'
  }));

  return [...bundledPictures, ...ownPictures];
}

function isBolete(catalog: Catalog, species: Species): boolean {
  return (
    species.order === 'Boletales' &&
    catalog.getTraitValues(species.id, 'hymenophore').includes('pores')
  );
}
