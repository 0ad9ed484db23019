import { findSeparatingCriteria } from '@/entities/species/model';
import type { Catalog, Criterion } from '@/shared/content';

export interface TraitComparison {
  /** Both species have values and share none; easy criteria first. */
  different: Criterion[];
  /** The criterion applies to one species only. */
  oneSided: Criterion[];
  /** Some values are shared and some are not. */
  overlapping: Criterion[];
  identical: Criterion[];
}

/** Omits the criteria that apply to neither species. */
export function compareTraits(
  catalog: Catalog,
  speciesId: string,
  otherSpeciesId: string
): TraitComparison {
  const different = findSeparatingCriteria(catalog, speciesId, otherSpeciesId);
  const comparison: TraitComparison = { different, oneSided: [], overlapping: [], identical: [] };
  for (const criterion of catalog.criteria) {
    const values = catalog.getTraitValues(speciesId, criterion.id);
    const otherValues = catalog.getTraitValues(otherSpeciesId, criterion.id);
    const unionSize = new Set([...values, ...otherValues]).size;
    if (unionSize === 0 || different.includes(criterion)) continue;

    if (values.length === 0 || otherValues.length === 0) comparison.oneSided.push(criterion);
    else if (unionSize > Math.min(values.length, otherValues.length)) {
      comparison.overlapping.push(criterion);
    } else comparison.identical.push(criterion);
  }
  return comparison;
}
