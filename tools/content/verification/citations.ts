import { type ContentError, createSpeciesError } from '../content-error';
import { COMMON_NAME_LANGUAGES } from '../records/fields';
import type { SpeciesRecord } from '../records/species-record';
import { getNameSourceIds } from './names';
import type { ReferenceRows } from './reference-tables';

const NON_COMMERCIAL_SOURCE_ID = 'uib-bolets';

function listSourceIds(rows: ReferenceRows): string[] {
  const { taxonomy, frequency } = rows;
  // These sources fill columns, not rows with a source_id.
  const hasDataBySourceId = {
    fongibase: taxonomy.fongibase_name !== '',
    fungid: taxonomy.gbif_name !== '',
    'gbif-france': Number(frequency?.gbif_france_precise_record_count) > 0,
    svampeatlas: frequency?.in_denmark_checklist === '1',
    'wikipedia-mycomorphbox': rows.hasTraits
  };
  return [
    ...[
      taxonomy,
      ...rows.synonyms,
      ...rows.commonNames,
      ...rows.ratings,
      ...rows.genusRatings
    ].flatMap((row) => row.source_id.split('+')),
    ...Object.entries(hasDataBySourceId).flatMap(([sourceId, hasData]) => (hasData ? sourceId : []))
  ];
}

/** A record that cites the non-commercial source without a rating from it took a name from it. */
function findNonCommercialNameErrors(record: SpeciesRecord, rows: ReferenceRows): ContentError[] {
  const hasRating = rows.ratings.some((row) => row.source_id === NON_COMMERCIAL_SOURCE_ID);
  if (hasRating || !record.references.includes(NON_COMMERCIAL_SOURCE_ID)) return [];
  const message = `found only in the non-commercial source ${NON_COMMERCIAL_SOURCE_ID}`;
  return COMMON_NAME_LANGUAGES.flatMap((language) =>
    record.commonNames[language]
      .filter((name) => {
        const sourceIds = new Set(getNameSourceIds(rows, language, name));
        return sourceIds.size === 1 && sourceIds.has(NON_COMMERCIAL_SOURCE_ID);
      })
      .map((name) => createSpeciesError(record, `commonNames.${language}`, name, message))
  );
}

export function findCitationErrors(record: SpeciesRecord, rows: ReferenceRows): ContentError[] {
  const sourceIds = listSourceIds(rows);
  const errors = record.references
    .filter((referenceId) => !sourceIds.includes(referenceId))
    .map((referenceId) =>
      createSpeciesError(record, 'references', referenceId, 'source has no row for this species')
    );
  const expectedCount = Number(rows.frequency?.france_record_count ?? 0);
  if (record.franceRecordCount !== expectedCount) {
    const message = `expected ${expectedCount}`;
    errors.push(createSpeciesError(record, 'franceRecordCount', record.franceRecordCount, message));
  }
  return [...errors, ...findNonCommercialNameErrors(record, rows)];
}
