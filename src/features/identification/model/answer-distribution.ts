import type { Criterion } from '@/shared/content';
import { memoizeByObject } from '@/shared/lib';

import { includesAnswer } from './trait-columns';

/** Assumed probability that the user answers at random. */
const ERROR_RATES = { easy: 0.07, hard: 0.22 };

/** How a user answers for a species with a given set of values. */
interface AnswerDistribution {
  /** Indexed like `criterion.answers`. */
  probabilities: number[];
  entropy: number;
}

const getDistributionCache = memoizeByObject<Criterion, Map<number, AnswerDistribution>>(
  () => new Map()
);

export function getAnswerDistribution(criterion: Criterion, answerMask: number) {
  const distributions = getDistributionCache(criterion);
  const distribution = distributions.get(answerMask) ?? createDistribution(criterion, answerMask);
  distributions.set(answerMask, distribution);
  return distribution;
}

export function getEntropy(probabilities: number[]): number {
  return probabilities.reduce((sum, probability) => sum - probability * Math.log2(probability), 0);
}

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
