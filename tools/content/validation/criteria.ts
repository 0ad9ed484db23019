import type { Edition } from '../../../src/shared/content/types';
import type { ContentError } from '../content-error';
import { EDITIONS, filterByEdition, selectEditionCriteria } from '../editions';
import { getCriterionFile } from '../paths';
import type { CriterionRecord } from '../records/criterion-record';
import type { ContentSources } from '../records/read-records';
import { findReassuranceErrors } from './wording';

function findStructureErrors(criterion: CriterionRecord, criteria: CriterionRecord[]) {
  const file = getCriterionFile(criterion.id);
  const errors = findReassuranceErrors(file, criterion);
  const duplicate = criteria.find(
    ({ id, order }) => order === criterion.order && id < criterion.id
  );
  if (duplicate) {
    const message = `already used by ${duplicate.id}`;
    errors.push({ file, field: 'order', value: criterion.order, message });
  }
  const answerIds = criterion.answers.map(({ id }) => id);
  for (const value of answerIds.filter((id, index) => answerIds.indexOf(id) !== index)) {
    errors.push({ file, field: 'answers', value, message: 'duplicate answer id' });
  }
  for (const [criterionId, conditionIds] of Object.entries(criterion.appliesWhen)) {
    const answers = filterByEdition(criteria, criterion.edition).find(
      ({ id }) => id === criterionId && id !== criterion.id
    )?.answers;
    for (const value of conditionIds.filter((id) => !answers?.some((answer) => answer.id === id))) {
      const message = `not an answer of another criterion of the ${criterion.edition} edition`;
      errors.push({ file, field: `appliesWhen.${criterionId}`, value, message });
    }
  }
  return errors;
}

/** An answer that no species lists is in no edition, so its example is not checked. */
function findExampleErrors(sources: ContentSources, edition: Edition): ContentError[] {
  const species = filterByEdition(sources.species, edition);
  return selectEditionCriteria(sources.criteria, species, edition).flatMap((criterion) =>
    criterion.answers.flatMap(({ id: answerId, exampleSpeciesId: value }) => {
      if (!value || sources.malformedSpeciesIds.has(value)) return [];
      const example = species.find(({ id }) => id === value);
      if (example?.traits[criterion.id]?.includes(answerId)) return [];
      const message = example
        ? `traits.${criterion.id} of that species does not list "${answerId}"`
        : `not a species of the ${edition} edition, which holds this answer`;
      const field = `answers.${answerId}.exampleSpeciesId`;
      return [{ file: getCriterionFile(criterion.id), field, value, message }];
    })
  );
}

export function findCriterionErrors(sources: ContentSources): ContentError[] {
  const exampleErrors = EDITIONS.flatMap((edition) => findExampleErrors(sources, edition));
  const exampleErrorsByField = new Map(
    exampleErrors.map((error) => [`${error.file} ${error.field}`, error])
  );
  return [
    ...sources.criteria.flatMap((criterion) => findStructureErrors(criterion, sources.criteria)),
    ...exampleErrorsByField.values()
  ];
}
