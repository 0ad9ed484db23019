import { isPoisonous } from '@/entities/species/model';
import type { Catalog } from '@/shared/content';

import {
  FULL_ANSWER_PENALTY,
  getCandidate,
  getSpeciesWithinPenalty,
  getTopCandidates,
  type Candidate,
  type Ranking
} from './ranking';

export const LOOK_ALIKE_SOURCE_COUNT = 3;

/** How far behind the top score a species still counts. A novice can give three wrong answers. */
const MAX_TOXIC_GAP = FULL_ANSWER_PENALTY;
const MAX_DEADLY_GAP = 2.5 * FULL_ANSWER_PENALTY;

/**
 * The toxic and deadly species close to the top score, and the toxic and deadly look-alikes of the
 * first three candidates: deadly ones first, then by score.
 */
export function findNotRuledOut(catalog: Catalog, ranking: Ranking): Candidate[] {
  const getSpeciesWithinGap = (gap: number) =>
    getSpeciesWithinPenalty(ranking, ranking.lowestPenalty + gap);
  const closeSpecies = [
    ...getSpeciesWithinGap(MAX_TOXIC_GAP),
    ...getSpeciesWithinGap(MAX_DEADLY_GAP).filter(({ edibility }) => edibility === 'deadly')
  ];
  const lookAlikes = getTopCandidates(catalog, ranking, LOOK_ALIKE_SOURCE_COUNT)
    .flatMap(({ species }) => species.lookAlikeIds)
    .map(catalog.getSpecies);
  return [...new Set([...closeSpecies, ...lookAlikes].filter(isPoisonous))]
    .map((species) => getCandidate(catalog, ranking, species))
    .sort(
      (first, second) => getSeverity(second) - getSeverity(first) || first.penalty - second.penalty
    );
}

function getSeverity({ species }: Candidate): number {
  return species.edibility === 'deadly' ? 1 : 0;
}
