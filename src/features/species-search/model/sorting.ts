import { getDisplayName } from '@/entities/species/model';
import type { Language, Species } from '@/shared/content';
import { normalizeText } from '@/shared/lib';

export type SortOrder = 'commonName' | 'sciName';

/** Compares normalised keys, because `Intl.Collator` crosses into native code for each pair. */
export function sortSpecies(
  speciesList: readonly Species[],
  sortOrder: SortOrder,
  language: Language
): Species[] {
  return speciesList
    .map((species) => ({ species, key: getSortKey(species, sortOrder, language) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ species }) => species);
}

/** Maps each upper-case initial to the index of its first species in `sortedSpecies`. */
export function getFirstIndexByLetter(
  sortedSpecies: readonly Species[],
  sortOrder: SortOrder,
  language: Language
): Map<string, number> {
  const firstIndexByLetter = new Map<string, number>();
  sortedSpecies.forEach((species, index) => {
    const letter = getSortKey(species, sortOrder, language).charAt(0).toUpperCase();
    if (!firstIndexByLetter.has(letter)) firstIndexByLetter.set(letter, index);
  });
  return firstIndexByLetter;
}

function getSortKey(species: Species, sortOrder: SortOrder, language: Language): string {
  const name = sortOrder === 'sciName' ? species.sciName : getDisplayName(species, language);
  return normalizeText(name);
}
