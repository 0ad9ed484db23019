import { type ContentError, createSpeciesError } from '../content-error';
import { getSeverity, isPoisonous } from '../edibility';
import { getGenus, type SpeciesRecord } from '../records/species-record';
import type { EdibilityOverrides } from './edibility-overrides';
import type { ReferenceRows } from './reference-tables';

type RatingRow = ReferenceRows['ratings'][number];

const PRIMARY_SOURCE_ID = 'dgfm-lists';
const TOXIC_RAW_GENERA = ['Leccinellum', 'Leccinum', 'Morchella', 'Neoboletus', 'Suillellus'];

/** True when `ratings` come from the primary source, or from two others. */
function isEstablished(ratings: RatingRow[]): boolean {
  const sourceIds = new Set(ratings.map((row) => row.source_id));
  return sourceIds.has(PRIMARY_SOURCE_ID) || sourceIds.size >= 2;
}

function formatRatings(ratings: RatingRow[]): string {
  return ratings.map((row) => `${row.source_id}: ${row.normalized_rating}`).join(', ') || 'none';
}

function findMinimumRatings(record: SpeciesRecord, { minimumRatings }: EdibilityOverrides) {
  const names = [record.sciName, record.referenceName ?? record.sciName];
  return minimumRatings.filter(({ species, genera }) =>
    names.some((name) => species.includes(name) || genera.includes(getGenus(name)))
  );
}

function listTableViolations({ edibility }: SpeciesRecord, rows: ReferenceRows): string[] {
  const { ratings, genusRatings } = rows;
  const poisonousRatings = ratings.filter((row) => isPoisonous(row.normalized_rating));
  const violations: string[] = [];
  if (edibility === 'edible') {
    if (!isEstablished(ratings.filter((row) => row.normalized_rating === 'edible'))) {
      violations.push(`needs an edible rating from ${PRIMARY_SOURCE_ID} or two other sources`);
    }
    if (poisonousRatings.length > 0 || ratings.some((row) => row.normalized_rating === 'suspect')) {
      violations.push('a source rates it suspect, toxic or deadly');
    }
  }
  if (!isPoisonous(edibility)) {
    if (isEstablished(poisonousRatings)) violations.push('expected at least toxic');
    if (genusRatings.some((row) => row.raw_rating === 'poisonous' && row.scope === 'genus')) {
      violations.push('expected at least toxic, as the whole genus is rated poisonous');
    }
  }
  return violations.map((violation) => `${violation} (ratings: ${formatRatings(ratings)})`);
}

/** A warning about some species of a genus supports a poisonous rating, and no other. */
function hasSource(
  { edibility }: SpeciesRecord,
  { ratings, genusRatings }: ReferenceRows
): boolean {
  return (
    ratings.some((row) => row.normalized_rating !== 'unknown') ||
    (isPoisonous(edibility) && genusRatings.some((row) => row.raw_rating === 'poisonous'))
  );
}

export function findEdibilityErrors(
  record: SpeciesRecord,
  rows: ReferenceRows,
  overrides: EdibilityOverrides
): ContentError[] {
  const { edibility } = record;
  const isException = overrides.cookedExceptions.some(({ id }) => id === record.id);
  const minimumRatings = findMinimumRatings(record, overrides);

  const violations = isException ? [] : listTableViolations(record, rows);
  for (const { rating, reason } of minimumRatings) {
    if (getSeverity(edibility) < getSeverity(rating)) {
      violations.push(`minimum-ratings.yaml requires at least ${rating}: ${reason}`);
    }
  }
  const isSupported = isException || minimumRatings.length > 0 || hasSource(record, rows);
  if (edibility !== 'unknown' && !isSupported) {
    violations.push('expected unknown, as no source rates it and minimum-ratings.yaml omits it');
  }
  const errors = violations.map((message) =>
    createSpeciesError(record, 'edibility', edibility, message)
  );

  const needsCooking = isException || TOXIC_RAW_GENERA.includes(getGenus(record.sciName));
  if (edibility === 'edible' && needsCooking && !record.isToxicRaw) {
    errors.push(createSpeciesError(record, 'isToxicRaw', false, 'expected true for this species'));
  }
  return errors;
}
