import { findOtherFormConflicts } from './other-form-conflicts';
import type { BracketMorphology, StipitatePolyporeMorphology } from './polypore-forms';

const bracket: BracketMorphology = {
  form: 'bracket',
  shape: 'thin',
  width: 6,
  colors: ['#8a6a45'],
  hymenophore: { kind: 'pores', color: '#ebe2ca' },
  flesh: { color: '#eee8d8' }
};

const stipitatePolypore: StipitatePolyporeMorphology = {
  ...bracket,
  form: 'stipitate-polypore',
  shape: 'convex',
  stipe: { length: 4, width: 2, color: '#d4b468' }
};
const lateralTraits = { 'pore-color': ['white'], 'stipe-position': ['lateral-or-absent'] };

test('accepts a pore colour that the traits list', () => {
  expect(findOtherFormConflicts(bracket, { 'pore-color': ['red', 'white'] })).toEqual([]);
});

test('reports a pore colour that the traits do not list', () => {
  expect(findOtherFormConflicts(bracket, { 'pore-color': ['red'] })).toEqual([
    'hymenophore.color #ebe2ca matches none of pore-color [red]'
  ]);
});

test('reports pores on a species without pore traits', () => {
  expect(findOtherFormConflicts(bracket, { hymenophore: ['smooth'] })).toEqual([
    'hymenophore.kind is "pores", but the traits have no pore-color'
  ]);
});

test('reports a central stipe on a species whose stipe is always lateral', () => {
  expect(findOtherFormConflicts(stipitatePolypore, lateralTraits)).toEqual([
    'morphology shows stipe-position "central", but traits list [lateral-or-absent]'
  ]);
});

test('accepts an eccentric stipe on a species whose stipe is lateral', () => {
  const morphology = { ...stipitatePolypore, eccentricity: 0.7 };

  expect(findOtherFormConflicts(morphology, lateralTraits)).toEqual([]);
});
