import type { Catalog, Criterion } from '@/shared/content';

export const UNKNOWN_ANSWER_ID = 'unknown';
export const FIRST_CRITERION_ID = 'hymenophore';
const LITE_HYMENOPHORE_ANSWER_ID = 'pores';

/** Maps a criterion id to an answer id or `UNKNOWN_ANSWER_ID`, in the order of answering. */
export type Answers = Record<string, string>;

/** An answer that counts towards the score. */
export interface Observation {
  criterion: Criterion;
  answerIndex: number;
}

/** Returns -1 when `criterion` is unanswered or its answer counts as unknown. */
function findKnownAnswerIndex(criterion: Criterion, answers: Answers): number {
  const answerId = answers[criterion.id];
  return criterion.answers.findIndex((answer) => answer.id === answerId && !answer.countsAsUnknown);
}

export function hasKnownAnswer(criterion: Criterion, answers: Answers): boolean {
  return findKnownAnswerIndex(criterion, answers) >= 0;
}

/** A condition fails only on a known answer outside its list: an unknown answer disables nothing. */
function isApplicable(catalog: Catalog, criterion: Criterion, answers: Answers): boolean {
  return Object.entries(criterion.appliesWhen).every(([conditionId, allowedAnswerIds]) => {
    const answerId = answers[conditionId];
    if (answerId === undefined || allowedAnswerIds.includes(answerId)) return true;
    return !hasKnownAnswer(catalog.getCriterion(conditionId), answers);
  });
}

export function getApplicableCriteria(catalog: Catalog, answers: Answers): Criterion[] {
  return catalog.criteria.filter((criterion) => isApplicable(catalog, criterion, answers));
}

export function getUnaskedCriteria(catalog: Catalog, answers: Answers): Criterion[] {
  return getApplicableCriteria(catalog, answers).filter(({ id }) => answers[id] === undefined);
}

/** Drops answers to criteria that no longer apply, or that this edition does not hold. */
export function getApplicableAnswers(catalog: Catalog, answers: Answers): Answers {
  return Object.fromEntries(
    Object.entries(answers).filter(([criterionId]) => {
      const criterion = catalog.findCriterion(criterionId);
      return criterion !== undefined && isApplicable(catalog, criterion, answers);
    })
  );
}

export function getObservations(catalog: Catalog, answers: Answers): Observation[] {
  return getApplicableCriteria(catalog, answers)
    .map((criterion) => ({ criterion, answerIndex: findKnownAnswerIndex(criterion, answers) }))
    .filter(({ answerIndex }) => answerIndex >= 0);
}

export function isHymenophoreKnown(catalog: Catalog, answers: Answers): boolean {
  return hasKnownAnswer(catalog.getCriterion(FIRST_CRITERION_ID), answers);
}

/** True when the lite edition is given anything but pores. */
export function isOutOfScope(catalog: Catalog, answers: Answers): boolean {
  return (
    catalog.edition === 'lite' &&
    isHymenophoreKnown(catalog, answers) &&
    answers[FIRST_CRITERION_ID] !== LITE_HYMENOPHORE_ANSWER_ID
  );
}
