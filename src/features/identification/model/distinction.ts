import { findSeparatingCriteria } from '@/entities/species/model';
import type { Catalog, Criterion, Localized, Species } from '@/shared/content';

import { getApplicableCriteria, hasKnownAnswer, type Answers } from './answers';
import { LOOK_ALIKE_SOURCE_COUNT } from './not-ruled-out';
import type { Candidate } from './ranking';

/** How to tell a poisonous species from the leading candidates. */
export interface Distinction {
  feature: Localized;
  /** The candidate that it is told from. */
  comparedSpecies?: Species;
  /** The question that shows the difference; an open one when there is one. */
  criterion?: Criterion;
}

export function getDistinction(
  catalog: Catalog,
  answers: Answers,
  candidates: Candidate[],
  species: Species
): Distinction {
  const leaders = candidates
    .slice(0, LOOK_ALIKE_SOURCE_COUNT)
    .map((candidate) => candidate.species)
    .filter((leader) => leader !== species);
  const comparedSpecies =
    leaders.find((leader) => leader.lookAlikeIds.includes(species.id)) ?? leaders[0];
  const lookAlike = comparedSpecies?.lookAlikes.find(({ speciesId }) => speciesId === species.id);
  const feature = lookAlike?.distinguishingFeature ?? {
    en: formatSummary(species.summary.en),
    fr: formatSummary(species.summary.fr)
  };
  if (!comparedSpecies) return { feature };

  const applicableCriteria = getApplicableCriteria(catalog, answers);
  const criteria = findSeparatingCriteria(catalog, comparedSpecies.id, species.id).filter(
    (criterion) => applicableCriteria.includes(criterion)
  );
  const openCriterion = criteria.find((criterion) => !hasKnownAnswer(criterion, answers));
  return { feature, comparedSpecies, criterion: openCriterion ?? criteria[0] };
}

function formatSummary(features: string[]): string {
  return `${features.slice(0, 2).join('. ')}.`;
}
