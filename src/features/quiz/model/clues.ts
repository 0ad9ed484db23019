import { findSeparatingCriteria } from '@/entities/species/model';
import type { Catalog, Criterion, PictureView, QuizItem } from '@/shared/content';

/** What a question shows, and of which species. */
export type Clue = Pick<QuizItem, 'correctSpeciesId' | 'photoId' | 'criterionId' | 'answerId'>;

const STIPE_CRITERION_IDS = ['stipe-ornament', 'stipe-ornament-color', 'stipe-ring'];

const VISIBLE_CRITERION_IDS: Record<PictureView, string[]> = {
  habit: [
    ...['hymenophore', 'growth-form', 'stipe-position', 'substrate', 'volva', 'stipe-color'],
    ...['cap-color', 'cap-shape', 'cap-surface', 'pore-color', 'gill-color'],
    ...STIPE_CRITERION_IDS
  ],
  section: [
    ...['growth-form', 'stipe-position', 'stipe-interior', 'stipe-base-flesh'],
    ...['flesh-color', 'flesh-color-change', 'flesh-change-zone']
  ],
  pores: ['hymenophore', 'pore-color', 'pore-size', 'pore-bruising', ...STIPE_CRITERION_IDS],
  underside: [
    ...['hymenophore', 'gill-color', 'gill-attachment', 'gill-spacing', 'latex'],
    ...['stipe-position', 'stipe-ring', 'stipe-color', 'volva']
  ]
};

export function findCluePhoto(catalog: Catalog, clue: Clue) {
  return catalog.getPhotos(clue.correctSpeciesId).find(({ id }) => id === clue.photoId);
}

/** The criterion by which the clue itself rules `speciesId` out; undefined when it could fit. */
export function findExcludingCriterion(
  catalog: Catalog,
  clue: Clue,
  speciesId: string
): Criterion | undefined {
  if (clue.criterionId !== undefined && clue.answerId !== undefined) {
    const values = catalog.getTraitValues(speciesId, clue.criterionId);
    const isExcluded = values.length > 0 && !values.includes(clue.answerId);
    return isExcluded ? catalog.getCriterion(clue.criterionId) : undefined;
  }
  const visibleIds = VISIBLE_CRITERION_IDS[findCluePhoto(catalog, clue)?.view ?? 'habit'];
  const visibleCriteria = catalog.criteria.filter(({ id }) => visibleIds.includes(id));
  return findSeparatingCriteria(catalog, clue.correctSpeciesId, speciesId, visibleCriteria)[0];
}
