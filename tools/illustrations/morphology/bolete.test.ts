import { findMorphologyConflicts, morphologySchema } from '.';
import { PLAIN_BOLETE } from '../test-support/bolete';
import type { BoleteMorphology } from './bolete';

test('reads a morphology without form as a bolete', () => {
  expect(morphologySchema.parse(PLAIN_BOLETE)).toEqual(PLAIN_BOLETE);
});

test('accepts a drawing that matches any listed answer', () => {
  const traits = { 'pore-color': ['white', 'yellow'], 'stipe-ornament': ['reticulum', 'plain'] };

  expect(findMorphologyConflicts(PLAIN_BOLETE, traits)).toEqual([]);
});

test.each([
  ['stipe-ring', 'present', 'stipe.ring is missing, but stipe-ring is [present]'],
  ['stipe-ornament', 'scabers', 'the stipe has no ornament, but stipe-ornament is [scabers]'],
  ['pore-color', 'red', 'hymenophore.color is #ebc95c, but pore-color is [red]'],
  ['pore-bruising', 'blue', 'hymenophore.bruiseColor is missing, but pore-bruising is [blue]'],
  [
    'flesh-color-change',
    'strong-blue',
    'flesh.changes has no blue stain, but flesh-color-change is [strong-blue]'
  ]
])('reports a contradiction of %s', (criterionId, answerId, expectedConflict) => {
  expect(findMorphologyConflicts(PLAIN_BOLETE, { [criterionId]: [answerId] })).toEqual([
    expectedConflict
  ]);
});

test('reports bluing flesh on a species whose flesh does not change', () => {
  const morphology: BoleteMorphology = {
    ...PLAIN_BOLETE,
    flesh: { ...PLAIN_BOLETE.flesh, changes: [{ zone: 'all', color: '#274260', strength: 1 }] }
  };

  expect(findMorphologyConflicts(morphology, { 'flesh-color-change': ['none'] })).toEqual([
    'flesh.changes has a blue stain, but flesh-color-change is [none]'
  ]);
});
