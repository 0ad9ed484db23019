import { createHash } from 'node:crypto';

import type { ContentData, Edition } from '../../../src/shared/content/types';
import { filterByEdition, selectEditionCriteria } from '../editions';
import { resolveLookAlikes } from '../look-alikes';
import type { ContentSources } from '../records/read-records';
import { assembleCriterion } from './criteria';
import { assemblePhotos } from './photos';
import { assembleQuizItems } from './quiz-items';
import { assembleSpecies } from './species';

/** Increment when the shape of `ContentData` changes. */
const FORMAT_VERSION = 1;
const VERSION_HASH_LENGTH = 12;

/** Expects validated `sources`. */
export function assembleContent(sources: ContentSources, edition: Edition): ContentData {
  const records = filterByEdition(sources.species, edition).sort((left, right) =>
    left.sciName.localeCompare(right.sciName, 'en')
  );
  const criteria = selectEditionCriteria(sources.criteria, records, edition);
  const lookAlikesById = resolveLookAlikes(records);
  const catalog = {
    species: records.map((record) =>
      assembleSpecies(record, lookAlikesById.get(record.id) ?? [], sources.citations)
    ),
    criteria: criteria.map((criterion) => assembleCriterion(criterion, records)),
    speciesTraits: records.flatMap(({ id: speciesId, traits }) =>
      criteria.flatMap(({ id: criterionId }) => {
        const answerIds = traits[criterionId];
        return answerIds ? [{ speciesId, criterionId, answerIds }] : [];
      })
    ),
    photos: records.flatMap((record) => assemblePhotos(record, sources.photographs))
  };
  const data = { edition, ...catalog, quizItems: assembleQuizItems({ edition, ...catalog }) };
  const hash = createHash('sha256').update(JSON.stringify(data)).digest('hex');
  return { version: `${FORMAT_VERSION}-${hash.slice(0, VERSION_HASH_LENGTH)}`, ...data };
}
