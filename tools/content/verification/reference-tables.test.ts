import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createSpeciesRecord } from '../../../test/support/content-records';
import { createTemporaryDirectory } from '../../../test/support/temporary-directory';
import { getReferenceRows, readReferenceTables } from './reference-tables';

const CSV_BY_TABLE = {
  taxonomy:
    'species,genus,authority,family,order,source_id,fongibase_name,gbif_name,gbif_family\n' +
    'Boletus torosus,Boletus,Fr.,Boletaceae,Boletales,dgfm-taxref,Imperator torosus,,',
  edibility:
    'species,source_id,normalized_rating\n' +
    'Boletus torosus,raiibe,edible\n' +
    'Boletus torosus,dgfm-lists,toxic',
  synonyms: '',
  'common-names': '',
  'edibility-genera': '',
  frequency: '',
  traits: ''
};
const RECORD = createSpeciesRecord('Imperator torosus', { referenceName: 'Boletus torosus' });

const directory = createTemporaryDirectory();

beforeAll(() => {
  for (const [tableName, csv] of Object.entries(CSV_BY_TABLE)) {
    writeFileSync(path.join(directory, `${tableName}.csv`), csv);
  }
});

test('joins on referenceName', () => {
  expect(getReferenceRows(readReferenceTables(directory), RECORD)?.taxonomy.authority).toBe('Fr.');
});

test('ignores the raiibe source', () => {
  expect(getReferenceRows(readReferenceTables(directory), RECORD)?.ratings).toEqual([
    { source_id: 'dgfm-lists', normalized_rating: 'toxic' }
  ]);
});
