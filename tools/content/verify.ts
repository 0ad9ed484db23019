import { createSpeciesError, filterErrors, reportErrors } from './content-error';
import { EDITIONS } from './editions';
import { readContentSources } from './records/read-records';
import { findCitationErrors } from './verification/citations';
import { readEdibilityOverrides } from './verification/edibility-overrides';
import { findEdibilityErrors } from './verification/edibility-rules';
import { findNameErrors } from './verification/names';
import { getReferenceRows, readReferenceTables } from './verification/reference-tables';
import { computeStatistics, type JoinedRecord } from './verification/statistics';

function printStatistics(joined: JoinedRecord[]): void {
  for (const edition of EDITIONS) {
    const statistics = computeStatistics(
      joined.filter(({ record }) => edition === 'full' || record.edition === edition)
    );
    console.log(
      `${edition}: ${statistics.speciesCount} species, ${statistics.pictureCount} pictures, ` +
        `${statistics.uncheckedAuthorityCount} authorities absent from the tables`
    );
    console.table(statistics.names);
    console.table(statistics.ratings);
  }
}

function verifyContent(referenceDirectory: string, targetPaths: string[]): void {
  const tables = readReferenceTables(referenceDirectory);
  const overrides = readEdibilityOverrides();
  const { sources, errors } = readContentSources();
  const joined: JoinedRecord[] = [];
  for (const record of sources.species) {
    const rows = getReferenceRows(tables, record);
    if (!rows) {
      const field = record.referenceName ? 'referenceName' : 'sciName';
      errors.push(createSpeciesError(record, field, record[field], 'not a key of taxonomy.csv'));
      continue;
    }
    joined.push({ record, rows });
    errors.push(
      ...findNameErrors(record, rows),
      ...findCitationErrors(record, rows),
      ...findEdibilityErrors(record, rows, overrides)
    );
  }
  if (targetPaths.length === 0) printStatistics(joined);
  reportErrors(filterErrors(errors, targetPaths));
}

const [referenceDirectory, ...targetPaths] = process.argv.slice(2);
if (referenceDirectory) {
  verifyContent(referenceDirectory, targetPaths);
} else {
  console.error('Usage: npm run content:verify -- <reference_directory> [file or directory...]');
  process.exitCode = 2;
}
