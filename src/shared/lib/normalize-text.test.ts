import fc from 'fast-check';

import { normalizeText } from './normalize-text';

test.each([
  ['Langue de BŒUF', 'langue de boeuf'],
  ['CÈPE D’ÉTÉ ', 'cepe d ete'],
  ["cepe  d'ete", 'cepe d ete'],
  ['Schönfuß-Röhrling', 'schonfuss rohrling'],
  ['(.*%', '(.*%']
])('normalizes %p to %p', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test('removes hyphens and apostrophes when joinerReplacement is empty', () => {
  expect(normalizeText('Devil’s Pied-rouge', '')).toBe('devils piedrouge');
});

test('is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    })
  );
});
