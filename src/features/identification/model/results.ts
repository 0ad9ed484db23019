import type { Catalog, Criterion } from '@/shared/content';

import {
  getApplicableCriteria,
  getObservations,
  getUnaskedCriteria,
  hasKnownAnswer,
  isHymenophoreKnown,
  isOutOfScope,
  type Answers
} from './answers';
import { findMostInformativeCriterion } from './information-gain';
import { findNotRuledOut } from './not-ruled-out';
import { findSafetyCriterion } from './question-selection';
import {
  getTopCandidates,
  isPoorMatch,
  rankSpecies,
  type Candidate,
  type Ranking
} from './ranking';
import { getSpeciesWeights } from './species-weights';

const TOP_CANDIDATE_COUNT = 10;

export type Verdict = 'outOfScope' | 'noAnswers' | 'noGoodMatch' | 'tie' | 'soleMatch';

export interface Results {
  verdict: Verdict;
  /** The top 10; every species when nothing is answered; none when out of scope. */
  candidates: Candidate[];
  answerCount: number;
  /** Number of species that share the top score. */
  leaderCount: number;
  /** Number of species outside the list that tie with its last entry. */
  hiddenTieCount: number;
  notRuledOut: Candidate[];
  isHymenophoreKnown: boolean;
  isEdibleBadgeHidden: boolean;
  /** The question that best separates tied leaders. */
  tieBreakCriterion?: Criterion;
  /** The one answer that contradicts the top candidate. */
  contradictedCriterion?: Criterion;
}

export function getResults(catalog: Catalog, answers: Answers): Results {
  const ranking = rankSpecies(catalog, getObservations(catalog, answers));
  const answerCount = ranking.observations.length;
  const leaderCount = ranking.tiers[ranking.lowestPenalty]?.length ?? 0;
  const unranked = {
    candidates: [],
    answerCount,
    leaderCount,
    hiddenTieCount: 0,
    notRuledOut: [],
    isHymenophoreKnown: isHymenophoreKnown(catalog, answers),
    isEdibleBadgeHidden: true
  };
  if (isOutOfScope(catalog, answers)) return { ...unranked, verdict: 'outOfScope' };

  const listLength = answerCount === 0 ? catalog.species.length : TOP_CANDIDATE_COUNT;
  const candidates = getTopCandidates(catalog, ranking, listLength);
  const [topCandidate] = candidates;
  if (answerCount === 0 || !topCandidate) return { ...unranked, verdict: 'noAnswers', candidates };

  const verdict = getVerdict(topCandidate, leaderCount);
  const { mismatchedCriteria } = topCandidate;
  const notRuledOut = findNotRuledOut(catalog, ranking);
  const unaskedCriteria = getUnaskedCriteria(catalog, answers);
  const isSafetyCheckPending = candidates
    .slice(0, leaderCount)
    .some((leader) => findSafetyCriterion(catalog, leader, notRuledOut, unaskedCriteria));
  return {
    ...unranked,
    verdict,
    candidates,
    hiddenTieCount: countHiddenTies(ranking, candidates),
    notRuledOut,
    isEdibleBadgeHidden:
      verdict === 'noGoodMatch' || !unranked.isHymenophoreKnown || isSafetyCheckPending,
    tieBreakCriterion:
      verdict === 'tie' ? findTieBreakCriterion(catalog, ranking, answers) : undefined,
    contradictedCriterion:
      verdict === 'soleMatch' && mismatchedCriteria.length === 1 ? mismatchedCriteria[0] : undefined
  };
}

function getVerdict(topCandidate: Candidate, leaderCount: number): Verdict {
  if (isPoorMatch(topCandidate)) return 'noGoodMatch';
  return leaderCount > 1 ? 'tie' : 'soleMatch';
}

function countHiddenTies(ranking: Ranking, candidates: Candidate[]): number {
  const lastPenalty = candidates.at(-1)?.penalty ?? 0;
  const shownCount = candidates.filter(({ penalty }) => penalty === lastPenalty).length;
  return (ranking.tiers[lastPenalty]?.length ?? 0) - shownCount;
}

/** Prefers a question not asked yet to one that the user skipped. */
function findTieBreakCriterion(catalog: Catalog, ranking: Ranking, answers: Answers) {
  const leaderWeights = getSpeciesWeights(catalog, ranking, 0);
  const openCriteria = getApplicableCriteria(catalog, answers).filter(
    (criterion) => !hasKnownAnswer(criterion, answers)
  );
  const unaskedCriteria = openCriteria.filter(({ id, isSlow }) => !answers[id] && !isSlow);
  return (
    findMostInformativeCriterion(catalog, unaskedCriteria, leaderWeights) ??
    findMostInformativeCriterion(catalog, openCriteria, leaderWeights)
  );
}
