import { findOtherFormConflicts } from './other-form-conflicts';
import type { BracketMorphology } from './polypore-forms';

const bracket: BracketMorphology = {
  form: 'bracket',
  shape: 'thin',
  width: 6,
  colors: ['#8a6a45'],
  hymenophore: { kind: 'pores', color: '#ebe2ca' },
  flesh: { color: '#eee8d8' }
};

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
