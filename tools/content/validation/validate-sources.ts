import { findMorphologyConflicts } from '../../illustrations/morphology';
import { type ContentError, createSpeciesError } from '../content-error';
import type { ContentSources } from '../records/read-records';
import { findCriterionErrors } from './criteria';
import { findLookAlikeErrors } from './look-alike-pairs';
import { findDuplicateSpeciesErrors, findFieldErrors } from './species-fields';
import { findTextErrors } from './species-texts';
import { findTraitErrors } from './species-traits';

/** Applies every rule that needs neither the pictures nor the reference tables. */
export function validateSources(sources: ContentSources): ContentError[] {
  const recordErrors = sources.species.flatMap((record) => [
    ...findFieldErrors(record, sources.citations),
    ...findTextErrors(record),
    ...findTraitErrors(record, sources.criteria),
    ...findMorphologyConflicts(record.morphology, record.traits).map((conflict) =>
      createSpeciesError(record, 'morphology', conflict, 'contradicts the traits')
    )
  ]);
  return [
    ...findCriterionErrors(sources),
    ...recordErrors,
    ...findDuplicateSpeciesErrors(sources.species),
    ...findLookAlikeErrors(sources)
  ];
}
