import type { Edibility } from '../../../src/shared/content/types';
import { getBundledViews } from '../../illustrations/views';
import { EDIBILITIES_BY_SEVERITY, isPoisonous } from '../edibility';
import { COMMON_NAME_LANGUAGES } from '../records/fields';
import type { SpeciesRecord } from '../records/species-record';
import { getAuthorities, getNameSourceIds } from './names';
import type { ReferenceRows } from './reference-tables';

export interface JoinedRecord {
  record: SpeciesRecord;
  rows: ReferenceRows;
}

/** Toxic and deadly agree with each other, because two sources have no deadly class. */
function isAgreeing(sourceRating: string, edibility: Edibility): boolean {
  return isPoisonous(edibility) ? isPoisonous(sourceRating) : sourceRating === edibility;
}

function countAgreeingSources({ record, rows }: JoinedRecord): number {
  const ratings = rows.ratings.filter((row) => isAgreeing(row.normalized_rating, record.edibility));
  return new Set(ratings.map((row) => row.source_id)).size;
}

function computeNameStatistics(joined: JoinedRecord[]) {
  return COMMON_NAME_LANGUAGES.map((language) => {
    const sourceIdsPerName = joined.flatMap(({ record, rows }) =>
      record.commonNames[language].map((name) => getNameSourceIds(rows, language, name))
    );
    return {
      language,
      namedSpecies: joined.filter(({ record }) => record.commonNames[language].length > 0).length,
      names: sourceIdsPerName.length,
      absentFromTables: sourceIdsPerName.filter((sourceIds) => sourceIds.length === 0).length
    };
  });
}

function computeRatingStatistics(joined: JoinedRecord[]) {
  return EDIBILITIES_BY_SEVERITY.map((edibility) => {
    const sourceCounts = joined
      .filter(({ record }) => record.edibility === edibility)
      .map(countAgreeingSources);
    return {
      edibility,
      species: sourceCounts.length,
      noAgreeingSource: sourceCounts.filter((count) => count === 0).length,
      one: sourceCounts.filter((count) => count === 1).length,
      two: sourceCounts.filter((count) => count === 2).length,
      threeOrMore: sourceCounts.filter((count) => count >= 3).length
    };
  });
}

export function computeStatistics(joined: JoinedRecord[]) {
  return {
    speciesCount: joined.length,
    pictureCount: joined.flatMap(({ record }) => getBundledViews(record)).length,
    uncheckedAuthorityCount: joined.filter(
      ({ record, rows }) => getAuthorities(rows, record.sciName).length === 0
    ).length,
    names: computeNameStatistics(joined),
    ratings: computeRatingStatistics(joined)
  };
}
