import type { Edition } from '../../src/shared/content/types';
import type { CriterionRecord } from './records/criterion-record';
import type { SpeciesRecord } from './records/species-record';

export const EDITIONS = ['lite', 'full'] as const;

/** Every answer of this criterion is kept, because lite must recognise what it cannot identify. */
const FIRST_CRITERION_ID = 'hymenophore';

export function filterByEdition<Item extends { edition: Edition }>(
  items: Item[],
  edition: Edition
): Item[] {
  return items.filter((item) => edition === 'full' || item.edition === 'lite');
}

/** Returns the criteria of `edition`, reduced to the answers that one of its species lists. */
export function selectEditionCriteria(
  criteria: CriterionRecord[],
  species: SpeciesRecord[],
  edition: Edition
): CriterionRecord[] {
  const editionSpecies = filterByEdition(species, edition);
  return filterByEdition(criteria, edition).flatMap((criterion) => {
    const listedIds = new Set(editionSpecies.flatMap(({ traits }) => traits[criterion.id] ?? []));
    if (listedIds.size === 0) return [];
    const answers = criterion.answers.filter(
      ({ id, countsAsUnknown }) =>
        criterion.id === FIRST_CRITERION_ID || countsAsUnknown || listedIds.has(id)
    );
    return [{ ...criterion, answers }];
  });
}
