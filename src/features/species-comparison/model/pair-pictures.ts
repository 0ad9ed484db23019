import type { Catalog, ContentPhoto } from '@/shared/content';

const MAX_PAIR_COUNT = 2;

/** `pores` and `underside` show the same part of a pored and of any other species. */
function getComparedView({ view }: ContentPhoto) {
  return view === 'pores' ? 'underside' : view;
}

/** The bundled pictures of the views that both species have. A photograph has no view. */
export function pairPicturesByView(
  catalog: Pick<Catalog, 'getPhotos'>,
  speciesId: string,
  otherSpeciesId: string
): { pictureId: string; otherPictureId: string }[] {
  const otherPhotos = catalog.getPhotos(otherSpeciesId);
  return catalog
    .getPhotos(speciesId)
    .filter(({ view }) => view !== undefined)
    .flatMap((photo) => {
      const view = getComparedView(photo);
      const otherPhoto = otherPhotos.find((candidate) => getComparedView(candidate) === view);
      return otherPhoto ? { pictureId: photo.id, otherPictureId: otherPhoto.id } : [];
    })
    .slice(0, MAX_PAIR_COUNT);
}
