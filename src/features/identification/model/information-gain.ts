import type { Catalog, Criterion } from '@/shared/content';
import { memoizeByObject } from '@/shared/lib';

import type { Ranking } from './ranking';
import { getTraitColumn, includesAnswer } from './trait-columns';

/** Assumed probability of an answer that the species cannot show. */
const ERROR_RATES = { easy: 0.1, hard: 0.3 };
/** Factor by which each penalty point lowers the weight of a species. */
const WEIGHT_PER_PENALTY = 0.25;
/** Species further than this behind the leader weigh under 0.1% of it and are skipped. */
const MAX_PENALTY_GAP = 5;

export interface SpeciesWeights {
  speciesIndexes: number[];
  weights: number[];
}

/** Weights each species by how well it fits so far; `maxPenaltyGap` 0 keeps only the leaders. */
export function getSpeciesWeights(
  ranking: Ranking,
  maxPenaltyGap = MAX_PENALTY_GAP
): SpeciesWeights {
  const speciesIndexes: number[] = [];
  const weights: number[] = [];
  ranking.penalties.forEach((penalty, speciesIndex) => {
    const penaltyGap = penalty - ranking.lowestPenalty;
    if (penaltyGap > maxPenaltyGap) return;
    speciesIndexes.push(speciesIndex);
    weights.push(WEIGHT_PER_PENALTY ** penaltyGap);
  });
  return { speciesIndexes, weights };
}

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
  const distributions = getDistributionCache(criterion);
  let applicableWeight = 0;
  let conditionalEntropy = 0;
  answerMasks.forEach((answerMask, patternIndex) => {
    const weight = patternWeights[patternIndex]!;
    if (answerMask === 0 || weight === 0) return;
    const distribution = distributions.get(answerMask) ?? createDistribution(criterion, answerMask);
    distributions.set(answerMask, distribution);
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

interface AnswerDistribution {
  probabilities: number[];
  entropy: number;
}

const getDistributionCache = memoizeByObject<Criterion, Map<number, AnswerDistribution>>(
  () => new Map()
);

/** The user gives one of the species' values or, at the error rate, any answer. */
function createDistribution(criterion: Criterion, answerMask: number): AnswerDistribution {
  const errorRate = ERROR_RATES[criterion.difficulty];
  const matches = criterion.answers.map((_answer, index) => includesAnswer(answerMask, index));
  const matchCount = matches.filter(Boolean).length;
  const probabilities = matches.map(
    (isMatch) => errorRate / matches.length + (isMatch ? (1 - errorRate) / matchCount : 0)
  );
  return { probabilities, entropy: getEntropy(probabilities) };
}

function getEntropy(probabilities: number[]): number {
  return probabilities.reduce((sum, probability) => sum - probability * Math.log2(probability), 0);
}
