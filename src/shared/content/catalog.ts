import { createLazyValue, getRequired, groupBy } from '@/shared/lib';

import type { ContentData, ContentPhoto, Criterion, Species } from './types';

/** Look-ups over the content. Each index is built on first use, so start-up builds none. */
export interface Catalog extends ContentData {
  /** Returns undefined for an id from a user record that this edition does not hold. */
  findSpecies(speciesId: string): Species | undefined;
  getSpecies(speciesId: string): Species;
  findCriterion(criterionId: string): Criterion | undefined;
  getCriterion(criterionId: string): Criterion;
  /** Returns an empty list when the criterion does not apply to the species. */
  getTraitValues(speciesId: string, criterionId: string): string[];
  getPhotos(speciesId: string): ContentPhoto[];
}

export function createCatalog(content: ContentData): Catalog {
  const getSpeciesById = createLazyValue(() => indexById(content.species));
  const getCriteriaById = createLazyValue(() => indexById(content.criteria));
  const getTraitsBySpecies = createLazyValue(() =>
    groupBy(content.speciesTraits, (trait) => trait.speciesId)
  );
  const getPhotosBySpecies = createLazyValue(() =>
    groupBy(content.photos, (photo) => photo.speciesId)
  );

  return {
    ...content,
    findSpecies: (speciesId) => getSpeciesById().get(speciesId),
    getSpecies: (speciesId) => getRequired(getSpeciesById(), speciesId),
    findCriterion: (criterionId) => getCriteriaById().get(criterionId),
    getCriterion: (criterionId) => getRequired(getCriteriaById(), criterionId),
    getTraitValues: (speciesId, criterionId) =>
      getTraitsBySpecies()
        .get(speciesId)
        ?.find((trait) => trait.criterionId === criterionId)?.answerIds ?? [],
    getPhotos: (speciesId) => getPhotosBySpecies().get(speciesId) ?? []
  };
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
