import type { Catalog, Criterion, Species } from '@/shared/content';
import { getRequired } from '@/shared/lib';

import type { Observation } from './answers';
import { getSpeciesIndexes, getTraitColumn, includesAnswer } from './trait-columns';

/** A penalty is lost credit in half answers, so that all comparisons are between integers. */
export const FULL_ANSWER_PENALTY = 2;
const MISMATCH_PENALTIES = { easy: FULL_ANSWER_PENALTY, hard: FULL_ANSWER_PENALTY / 2 };

export interface Ranking {
  observations: Observation[];
  /** Indexed like `catalog.species`. */
  penalties: Uint8Array;
  /** `tiers[n]` holds the species with penalty n, by scientific name. A tier may be empty. */
  tiers: Species[][];
  lowestPenalty: number;
}

export interface Candidate {
  species: Species;
  /** From 0 to 1. */
  score: number;
  penalty: number;
  mismatchedCriteria: Criterion[];
}

export function rankSpecies(catalog: Catalog, observations: Observation[]): Ranking {
  const speciesCount = catalog.species.length;
  const penalties = new Uint8Array(speciesCount);
  for (const { criterion, answerIndex } of observations) {
    const { answerMasks, patternIndexes } = getTraitColumn(catalog, criterion);
    const patternPenalties = answerMasks.map((answerMask) =>
      includesAnswer(answerMask, answerIndex) ? 0 : MISMATCH_PENALTIES[criterion.difficulty]
    );
    for (let index = 0; index < speciesCount; index++) {
      penalties[index]! += patternPenalties[patternIndexes[index]!]!;
    }
  }

  // A bucket sort keeps the catalog's order within a tier, which is the tie-break.
  const tierCount = observations.length * FULL_ANSWER_PENALTY + 1;
  const tiers = Array.from({ length: tierCount }, (): Species[] => []);
  catalog.species.forEach((species, index) => tiers[penalties[index]!]!.push(species));
  const lowestPenalty = tiers.findIndex((tier) => tier.length > 0);
  return { observations, penalties, tiers, lowestPenalty };
}

/** The species whose penalty is at most `maxPenalty`, best first. */
export function getSpeciesWithinPenalty(ranking: Ranking, maxPenalty: number): Species[] {
  return ranking.tiers.slice(0, maxPenalty + 1).flat();
}

export function getTopCandidates(catalog: Catalog, ranking: Ranking, count: number): Candidate[] {
  const topSpecies: Species[] = [];
  for (const tier of ranking.tiers) topSpecies.push(...tier.slice(0, count - topSpecies.length));
  return topSpecies.map((species) => getCandidate(catalog, ranking, species));
}

export function getCandidate(catalog: Catalog, ranking: Ranking, species: Species): Candidate {
  const speciesIndex = getRequired(getSpeciesIndexes(catalog), species.id);
  const penalty = ranking.penalties[speciesIndex]!;
  const maxPenalty = ranking.observations.length * FULL_ANSWER_PENALTY;
  const mismatches = ranking.observations.filter(({ criterion, answerIndex }) => {
    const { answerMasks, patternIndexes } = getTraitColumn(catalog, criterion);
    return !includesAnswer(answerMasks[patternIndexes[speciesIndex]!]!, answerIndex);
  });
  return {
    species,
    score: maxPenalty === 0 ? 0 : (maxPenalty - penalty) / maxPenalty,
    penalty,
    mismatchedCriteria: mismatches.map(({ criterion }) => criterion)
  };
}

/** Two easy mismatches mean that the mushroom is probably not this species. */
export function isPoorMatch(candidate: Candidate): boolean {
  return candidate.mismatchedCriteria.filter(({ difficulty }) => difficulty === 'easy').length >= 2;
}
