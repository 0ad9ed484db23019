import type { Catalog, Criterion } from '@/shared/content';
import { getRequired, groupBy, memoizeByObject } from '@/shared/lib';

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
  const columns = getColumnCache(catalog);
  const column = columns.get(criterion) ?? createTraitColumn(catalog, criterion);
  columns.set(criterion, column);
  return column;
}

export function includesAnswer(answerMask: number, answerIndex: number): boolean {
  return (answerMask & (1 << answerIndex)) !== 0;
}

export const getSpeciesIndexes = memoizeByObject(
  (catalog: Catalog) => new Map(catalog.species.map(({ id }, index) => [id, index]))
);

const getColumnCache = memoizeByObject<Catalog, Map<Criterion, TraitColumn>>(() => new Map());

const getTraitsByCriterion = memoizeByObject((catalog: Catalog) =>
  groupBy(catalog.speciesTraits, ({ criterionId }) => criterionId)
);

function createTraitColumn(catalog: Catalog, criterion: Criterion): TraitColumn {
  const speciesIndexes = getSpeciesIndexes(catalog);
  const allAnswerIds = criterion.answers.map(({ id }) => id);
  const answerMasks = [0];
  const patternIndexes = new Uint16Array(catalog.species.length);
  for (const { speciesId, answerIds } of getTraitsByCriterion(catalog).get(criterion.id) ?? []) {
    let answerMask = 0;
    for (const answerId of answerIds) answerMask |= 1 << allAnswerIds.indexOf(answerId);
    if (!answerMasks.includes(answerMask)) answerMasks.push(answerMask);
    patternIndexes[getRequired(speciesIndexes, speciesId)] = answerMasks.indexOf(answerMask);
  }
  return { answerMasks, patternIndexes };
}
