import type { Catalog } from '@/shared/content';

import { getAnswerDistribution } from './answer-distribution';
import type { Ranking } from './ranking';
import { getTraitColumn } from './trait-columns';

/** Species further than this behind the leader weigh too little to change the next question. */
const MAX_PENALTY_GAP = 5;

export interface SpeciesWeights {
  speciesIndexes: number[];
  /** Sum to 1. */
  weights: number[];
}

/** Weights each species by the likelihood of the answers; `maxPenaltyGap` 0 keeps only the leaders. */
export function getSpeciesWeights(
  catalog: Catalog,
  { observations, penalties, lowestPenalty }: Ranking,
  maxPenaltyGap = MAX_PENALTY_GAP
): SpeciesWeights {
  const speciesIndexes: number[] = [];
  penalties.forEach((penalty, speciesIndex) => {
    if (penalty - lowestPenalty <= maxPenaltyGap) speciesIndexes.push(speciesIndex);
  });

  const likelihoods = speciesIndexes.map(() => 1);
  for (const { criterion, answerIndex } of observations) {
    const { answerMasks, patternIndexes } = getTraitColumn(catalog, criterion);
    const patternLikelihoods = answerMasks.map(
      (answerMask) => getAnswerDistribution(criterion, answerMask).probabilities[answerIndex]!
    );
    for (let index = 0; index < speciesIndexes.length; index++) {
      likelihoods[index]! *= patternLikelihoods[patternIndexes[speciesIndexes[index]!]!]!;
    }
  }
  const totalLikelihood = likelihoods.reduce((sum, likelihood) => sum + likelihood, 0);
  return { speciesIndexes, weights: likelihoods.map((likelihood) => likelihood / totalLikelihood) };
}
