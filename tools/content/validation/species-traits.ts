import { type ContentError, createSpeciesError } from '../content-error';
import type { CriterionRecord } from '../records/criterion-record';
import type { SpeciesRecord } from '../records/species-record';

function isApplicable(criterion: CriterionRecord, { traits }: SpeciesRecord): boolean {
  return Object.entries(criterion.appliesWhen).every(([criterionId, answerIds]) =>
    answerIds.some((answerId) => traits[criterionId]?.includes(answerId))
  );
}

function findCriterionValueErrors(record: SpeciesRecord, criterion: CriterionRecord) {
  const field = `traits.${criterion.id}`;
  const answerIds = record.traits[criterion.id];
  if (!isApplicable(criterion, record)) {
    const message = `criterion applies only when ${JSON.stringify(criterion.appliesWhen)}`;
    return answerIds ? [createSpeciesError(record, field, answerIds, message)] : [];
  }
  if (!answerIds) {
    return [createSpeciesError(record, field, answerIds, 'applicable criterion has no value')];
  }
  const validIds = criterion.answers
    .filter((answer) => !answer.countsAsUnknown)
    .map(({ id }) => id);
  return answerIds
    .filter((answerId) => !validIds.includes(answerId))
    .map((answerId) =>
      createSpeciesError(record, field, answerId, `expected one of ${validIds.join(', ')}`)
    );
}

export function findTraitErrors(
  record: SpeciesRecord,
  criteria: CriterionRecord[]
): ContentError[] {
  const unknownCriterionErrors = Object.keys(record.traits)
    .filter((criterionId) => !criteria.some(({ id }) => id === criterionId))
    .map((criterionId) =>
      createSpeciesError(record, 'traits', criterionId, 'unknown criterion id')
    );
  return [
    ...unknownCriterionErrors,
    ...criteria.flatMap((criterion) => findCriterionValueErrors(record, criterion))
  ];
}
