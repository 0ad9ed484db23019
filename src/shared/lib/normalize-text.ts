const NON_ASCII_CHARACTER = /[^\u0020-\u007e]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Hyphens, dashes and apostrophes, in their ASCII and typographic forms. */
const WORD_JOINERS = /[-\u2010-\u2015'‘’ʼ`´]/g;

/**
 * Returns `text` in lower case, without accents or ligatures, and with single spaces between words.
 * Each hyphen and apostrophe is replaced by `joinerReplacement`.
 */
export function normalizeText(text: string, joinerReplacement: ' ' | '' = ' '): string {
  return removeDiacritics(text.toLowerCase())
    .replace(WORD_JOINERS, joinerReplacement)
    .replace(/\s+/g, ' ')
    .trim();
}

function removeDiacritics(lowerCaseText: string): string {
  // String.prototype.normalize crosses into native code on Hermes, and most names are ASCII.
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  // NFD does not decompose these three ligatures.
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/ß/g, 'ss');
}
