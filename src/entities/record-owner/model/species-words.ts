import type { Catalog } from '@/shared/content';
import { memoizeByObject, normalizeText } from '@/shared/lib';

const getNormalizedNames = memoizeByObject((catalog: Catalog) =>
  catalog.species.map(({ id, sciName, synonyms, commonNames }) => ({
    id,
    names: normalizeText([sciName, ...synonyms, ...commonNames.en, ...commonNames.fr].join(' '))
  }))
);

/** Ids of the species with a name that contains `word`, an item of `getSearchWords`. */
export function findSpeciesIdsByWord(catalog: Catalog, word: string): string[] {
  return getNormalizedNames(catalog)
    .filter(({ names }) => names.includes(word))
    .map(({ id }) => id);
}

/** Species ids are scientific names in kebab case, so one that this edition lacks is readable. */
export function formatSpeciesId(speciesId: string): string {
  return speciesId.charAt(0).toUpperCase() + speciesId.slice(1).replaceAll('-', ' ');
}
