import type { Catalog, Criterion } from '@/shared/content';

import { getAnswerDistribution, getEntropy } from './answer-distribution';
import type { SpeciesWeights } from './species-weights';
import { getTraitColumn } from './trait-columns';

/** Returns the criterion with the highest gain; the earliest of `criteria` wins a tie. */
export function findMostInformativeCriterion(
  catalog: Catalog,
  criteria: Criterion[],
  speciesWeights: SpeciesWeights
): Criterion | undefined {
  let bestCriterion: Criterion | undefined;
  let bestGain = 0;
  for (const criterion of criteria) {
    const gain = getInformationGain(catalog, criterion, speciesWeights);
    // The margin absorbs rounding, which would otherwise decide ties and turn 0 into a gain.
    if (gain > bestGain + 1e-9) [bestCriterion, bestGain] = [criterion, gain];
  }
  return bestCriterion;
}

/**
 * The mutual information between the species and the answer, times the weight of the species to
 * which the criterion applies: for the others the user can only say "Don't know".
 */
function getInformationGain(
  catalog: Catalog,
  criterion: Criterion,
  { speciesIndexes, weights }: SpeciesWeights
): number {
  const { answerMasks, patternIndexes } = getTraitColumn(catalog, criterion);
  const patternWeights = new Float64Array(answerMasks.length);
  for (let index = 0; index < speciesIndexes.length; index++) {
    patternWeights[patternIndexes[speciesIndexes[index]!]!]! += weights[index]!;
  }

  const answerWeights = new Float64Array(criterion.answers.length);
  let applicableWeight = 0;
  let conditionalEntropy = 0;
  answerMasks.forEach((answerMask, patternIndex) => {
    const weight = patternWeights[patternIndex]!;
    if (answerMask === 0 || weight === 0) return;
    const distribution = getAnswerDistribution(criterion, answerMask);
    applicableWeight += weight;
    conditionalEntropy += weight * distribution.entropy;
    for (let index = 0; index < answerWeights.length; index++) {
      answerWeights[index]! += weight * distribution.probabilities[index]!;
    }
  });
  if (applicableWeight === 0) return 0;

  const answerProbabilities = Array.from(answerWeights, (weight) => weight / applicableWeight);
  return applicableWeight * getEntropy(answerProbabilities) - conditionalEntropy;
}
