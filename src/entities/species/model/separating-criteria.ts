import type { Catalog, Criterion } from '@/shared/content';

/** The criteria for which both species have values and share none: easy ones first, slow last. */
export function findSeparatingCriteria(
  catalog: Catalog,
  speciesId: string,
  otherSpeciesId: string,
  criteria = catalog.criteria
): Criterion[] {
  return criteria
    .filter((criterion) => {
      const values = catalog.getTraitValues(speciesId, criterion.id);
      const otherValues = catalog.getTraitValues(otherSpeciesId, criterion.id);
      const hasSharedValue = values.some((value) => otherValues.includes(value));
      return values.length > 0 && otherValues.length > 0 && !hasSharedValue;
    })
    .sort((first, second) => getEffort(first) - getEffort(second));
}

function getEffort(criterion: Criterion): number {
  if (criterion.isSlow) return 2;
  return criterion.difficulty === 'hard' ? 1 : 0;
}
