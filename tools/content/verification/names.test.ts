import { createReferenceRows, createSpeciesRecord } from '../../../test/support/content-records';
import { findNameErrors } from './names';

const ROWS = createReferenceRows({
  synonyms: [
    {
      synonym: 'Tubiporus edulis',
      authority: '(Bull.) P. Karst.',
      relation: 'synonym',
      source_id: 'dgfm-taxref'
    }
  ]
});

test('accepts a displayed synonym with its own authority, ignoring spacing', () => {
  const record = createSpeciesRecord('Tubiporus edulis', { authority: '(Bull.) P.Karst.' });

  expect(findNameErrors(record, ROWS)).toEqual([]);
});

test.each([
  ['misapplied', 'sensu J.E. Lange'],
  ['synonym', 'ss. auct.']
])('ignores a row with relation %s and authority "%s"', (relation, authority) => {
  const rows = createReferenceRows({
    synonyms: [{ synonym: 'Tubiporus edulis', authority, relation, source_id: 'dgfm-taxref' }]
  });
  const record = createSpeciesRecord('Tubiporus edulis', { authority: '(Bull.) P. Karst.' });

  expect(findNameErrors(record, rows)).toEqual([]);
});

test.each([
  ['sciName', { sciName: 'Boletus inventus' }],
  ['synonyms', { synonyms: ['Boletus inventus'] }],
  ['authority', { authority: 'Fr.' }],
  ['family', { family: 'Suillaceae' }],
  ['order', { order: 'Agaricales' }]
])('rejects a value of %s that the tables lack', (field, overrides) => {
  expect(findNameErrors(createSpeciesRecord('Boletus edulis', overrides), ROWS)).toMatchObject([
    { field }
  ]);
});
