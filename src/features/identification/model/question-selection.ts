import { findSeparatingCriteria } from '@/entities/species/model';
import type { Catalog, Criterion } from '@/shared/content';

import {
  FIRST_CRITERION_ID,
  getObservations,
  getUnaskedCriteria,
  isHymenophoreKnown,
  isOutOfScope,
  type Answers
} from './answers';
import { findMostInformativeCriterion } from './information-gain';
import { findNotRuledOut } from './not-ruled-out';
import {
  FULL_ANSWER_PENALTY,
  getTopCandidates,
  isPoorMatch,
  rankSpecies,
  type Candidate,
  type Ranking
} from './ranking';
import { getSpeciesWeights } from './species-weights';

/** With fewer answers, a lead rests on too little to be called clear. */
const MIN_CLEAR_ANSWER_COUNT = 4;

export interface QuestionPlan {
  ranking: Ranking;
  /** Undefined when no remaining question tells species apart. */
  nextCriterion?: Criterion;
  /** Set when the questions may stop. */
  clearCandidate?: Candidate;
  /** True when `nextCriterion` separates an edible leader from a deadly species. */
  isSafetyCheck: boolean;
}

export function planNextQuestion(catalog: Catalog, answers: Answers): QuestionPlan {
  const ranking = rankSpecies(catalog, getObservations(catalog, answers));
  const plan = { ranking, isSafetyCheck: false };
  if (answers[FIRST_CRITERION_ID] === undefined) {
    return { ...plan, nextCriterion: catalog.getCriterion(FIRST_CRITERION_ID) };
  }
  if (isOutOfScope(catalog, answers)) return plan;

  const unaskedCriteria = getUnaskedCriteria(catalog, answers);
  const leader = isHymenophoreKnown(catalog, answers) ? findLeader(catalog, ranking) : undefined;
  const safetyCriterion =
    leader &&
    findSafetyCriterion(catalog, leader, findNotRuledOut(catalog, ranking), unaskedCriteria);
  if (safetyCriterion) return { ranking, nextCriterion: safetyCriterion, isSafetyCheck: true };

  const weights = getSpeciesWeights(catalog, ranking);
  const quickCriteria = unaskedCriteria.filter(({ isSlow }) => !isSlow);
  const nextCriterion =
    findMostInformativeCriterion(catalog, quickCriteria, weights) ??
    findMostInformativeCriterion(catalog, unaskedCriteria, weights);
  return { ...plan, nextCriterion, clearCandidate: leader };
}

/** The sole top candidate, when it fits every answer or leads by a full answer. */
function findLeader(catalog: Catalog, ranking: Ranking): Candidate | undefined {
  if (ranking.observations.length < MIN_CLEAR_ANSWER_COUNT) return undefined;
  const [first, second] = getTopCandidates(catalog, ranking, 2);
  if (!first || !second || isPoorMatch(first)) return undefined;
  const requiredLead = first.penalty === 0 ? 1 : FULL_ANSWER_PENALTY;
  return second.penalty - first.penalty >= requiredLead ? first : undefined;
}

/** An unasked criterion that separates an edible leader from a deadly species not ruled out. */
export function findSafetyCriterion(
  catalog: Catalog,
  leader: Candidate,
  notRuledOut: Candidate[],
  unaskedCriteria: Criterion[]
): Criterion | undefined {
  if (leader.species.edibility !== 'edible') return undefined;
  return notRuledOut
    .filter(({ species }) => species.edibility === 'deadly')
    .flatMap(({ species }) => findSeparatingCriteria(catalog, leader.species.id, species.id))
    .find((criterion) => unaskedCriteria.includes(criterion));
}
