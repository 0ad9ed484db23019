import { createReferenceRows, createSpeciesRecord } from '../../../test/support/content-records';
import { findCitationErrors } from './citations';

const NAME_ROWS = [{ language: 'es', common_name: 'Boleto', source_id: 'uib-bolets' }];
const RECORD_WITH_NAME = createSpeciesRecord('Boletus edulis', {
  references: ['uib-bolets'],
  commonNames: { en: [], fr: [], it: [], de: [], es: ['Boleto'] }
});

test('rejects a cited source that has no row for the species', () => {
  const record = createSpeciesRecord('Boletus edulis', { references: ['dgfm-taxref', 'wikidata'] });

  expect(findCitationErrors(record, createReferenceRows())).toMatchObject([{ value: 'wikidata' }]);
});

test('rejects a name taken from the non-commercial source', () => {
  const rows = createReferenceRows({ commonNames: NAME_ROWS });

  expect(findCitationErrors(RECORD_WITH_NAME, rows)).toMatchObject([{ field: 'commonNames.es' }]);
});

test('accepts the non-commercial source when it is cited for a rating', () => {
  const ratings = [{ source_id: 'uib-bolets', normalized_rating: 'edible' }];

  expect(
    findCitationErrors(RECORD_WITH_NAME, createReferenceRows({ commonNames: NAME_ROWS, ratings }))
  ).toEqual([]);
});
