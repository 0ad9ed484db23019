import { type ContentError, createSpeciesError } from '../content-error';
import type { SpeciesRecord } from '../records/species-record';

export function findFieldErrors(
  record: SpeciesRecord,
  citations: Record<string, string>
): ContentError[] {
  const errors = record.references
    .filter((referenceId) => !Object.hasOwn(citations, referenceId))
    .map((referenceId) =>
      createSpeciesError(record, 'references', referenceId, 'not in content/references.yaml')
    );
  for (const field of ['isToxicRaw', 'hasNoKnownToxicLookAlike'] as const) {
    if (record[field] && record.edibility !== 'edible') {
      const message = `requires edibility "edible", received "${record.edibility}"`;
      errors.push(createSpeciesError(record, field, true, message));
    }
  }
  return errors;
}

/** Two records with one join key describe the same species. */
export function findDuplicateSpeciesErrors(records: SpeciesRecord[]): ContentError[] {
  const idsByName = new Map<string, string>();
  return records.flatMap((record) => {
    const name = record.referenceName ?? record.sciName;
    const firstId = idsByName.get(name);
    idsByName.set(name, firstId ?? record.id);
    if (!firstId) return [];
    return [createSpeciesError(record, 'referenceName', name, `same species as ${firstId}`)];
  });
}
