import type { ContentPhoto } from '../../../src/shared/content/types';
import { getBundledViews } from '../../illustrations/views';
import type { SpeciesRecord } from '../records/species-record';
import { getSpeciesImageKey } from './image-keys';

export function assemblePhotos(record: SpeciesRecord): ContentPhoto[] {
  return getBundledViews(record).map((view) => ({
    id: `${record.id}-${view}`,
    speciesId: record.id,
    kind: 'illustration',
    view,
    localAsset: getSpeciesImageKey(record.id, view),
    remoteKey: `${record.id}-${view}`,
    credit: 'Boletarium'
  }));
}
