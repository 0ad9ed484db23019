import { createIllustrationPhoto, type ContentPhoto } from '@/shared/content';

import { getBundledViews } from '../../illustrations/views';
import type { PhotographRecord } from '../records/photograph-record';
import type { SpeciesRecord } from '../records/species-record';
import { getPhotographImageKey, getSpeciesImageKey } from './image-keys';

function assemblePhotograph(photograph: PhotographRecord): ContentPhoto {
  const { id, speciesId, author, licence, identifiedBy } = photograph;
  return {
    id,
    speciesId,
    kind: 'photograph',
    localAsset: getPhotographImageKey(id),
    remoteKey: id,
    credit: `${author}, ${licence}`,
    identifiedBy
  };
}

/** Returns the bundled pictures of a species: its photographs, then its illustrations. */
export function assemblePhotos(
  record: SpeciesRecord,
  photographs: PhotographRecord[]
): ContentPhoto[] {
  return [
    ...photographs.filter(({ speciesId }) => speciesId === record.id).map(assemblePhotograph),
    ...getBundledViews(record).map((view) => ({
      ...createIllustrationPhoto(record.id, { name: view, view }),
      localAsset: getSpeciesImageKey(record.id, view)
    }))
  ];
}
