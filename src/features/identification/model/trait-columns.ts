import type { Catalog, Criterion } from '@/shared/content';
import { getRequired, memoizeByObject } from '@/shared/lib';

/**
 * The values of one criterion for every species. Species with the same set of values share a
 * pattern, so per-species loops do one array read and the arithmetic runs once per pattern.
 */
export interface TraitColumn {
  /** Bit i is set when the pattern includes answer i. Pattern 0 is empty: "does not apply". */
  answerMasks: number[];
  /** Indexed like `catalog.species`. */
  patternIndexes: Uint16Array;
}

export function getTraitColumn(catalog: Catalog, criterion: Criterion): TraitColumn {
  return getRequired(getTraitColumns(catalog), criterion.id);
}

export function includesAnswer(answerMask: number, answerIndex: number): boolean {
  return (answerMask & (1 << answerIndex)) !== 0;
}

export const getSpeciesIndexes = memoizeByObject(
  (catalog: Catalog) => new Map(catalog.species.map(({ id }, index) => [id, index]))
);

const getTraitColumns = memoizeByObject((catalog: Catalog) => {
  const speciesIndexes = getSpeciesIndexes(catalog);
  const columns = new Map(
    catalog.criteria.map((criterion) => [
      criterion.id,
      {
        answerBits: new Map(criterion.answers.map(({ id }, index) => [id, 1 << index])),
        answerMasks: [0],
        patternIndexes: new Uint16Array(catalog.species.length)
      }
    ])
  );
  for (const { speciesId, criterionId, answerIds } of catalog.speciesTraits) {
    const { answerBits, answerMasks, patternIndexes } = getRequired(columns, criterionId);
    const answerMask = answerIds.reduce((mask, id) => mask | getRequired(answerBits, id), 0);
    if (!answerMasks.includes(answerMask)) answerMasks.push(answerMask);
    patternIndexes[getRequired(speciesIndexes, speciesId)] = answerMasks.indexOf(answerMask);
  }
  return columns;
});
