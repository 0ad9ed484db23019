import type { Content, ContentPhoto } from '@/shared/content';

const SPECIES_ID = 'boletus-edulis';

/** Adds the record that `photos:import` would produce, with an illustration as its image. */
export function addSamplePhotograph(content: Content): Content {
  const id = `${SPECIES_ID}-sample-photograph`;
  const photograph: ContentPhoto = {
    id,
    speciesId: SPECIES_ID,
    kind: 'photograph',
    localAsset: content.photos.find(({ speciesId }) => speciesId === SPECIES_ID)?.localAsset,
    remoteKey: id,
    credit: 'Sample author, CC BY 4.0',
    identifiedBy: 'Sample identifier'
  };
  return { ...content, photos: [photograph, ...content.photos] };
}
