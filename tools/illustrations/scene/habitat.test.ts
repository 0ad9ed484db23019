import { getBarkKind, getLitterKinds } from './habitat';

test('replaces the litter of the host trees with that of the ground', () => {
  expect(getLitterKinds({ 'host-tree': ['beech', 'oak'] }, 'wood-chips')).toEqual(['wood-chips']);
});

test('selects birch bark when birch is the most typical host', () => {
  expect(getBarkKind({ 'host-tree': ['birch', 'oak'] })).toBe('birch');
});

test('selects fissured bark when birch is a secondary host', () => {
  expect(getBarkKind({ 'host-tree': ['oak', 'birch'] })).toBe('fissured');
});
