import fc from 'fast-check';

import { formatFrench, formatLocalized } from './typography';

test.each([
  ['Un anneau ?', 'Un anneau\u00a0?'],
  ['Pied: blanc ; 50%!', 'Pied\u00a0: blanc\u00a0; 50\u00a0%\u00a0!'],
  ['«Oui» ou « Non ? »', '«\u00a0Oui\u00a0» ou «\u00a0Non\u00a0?\u00a0»'],
  ['Quoi ?!', 'Quoi\u00a0?!'],
  ['À 10:30', 'À 10:30']
])('formats the French text "%s"', (text, expected) => {
  expect(formatFrench(text)).toBe(expected);
});

test('converts apostrophes in both languages, and spaces only in French', () => {
  expect(formatLocalized({ en: "Don't?", fr: "L'anneau ?" })).toEqual({
    en: 'Don’t?',
    fr: 'L’anneau\u00a0?'
  });
});

test('changes nothing but whitespace in a text without apostrophes', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a :;?!%«»') }), (text) => {
      expect(formatFrench(text).replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    })
  );
});
