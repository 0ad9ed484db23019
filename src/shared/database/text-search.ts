import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { createLazyValue, groupBy, normalizeText } from '@/shared/lib';

const MIN_SEARCH_LENGTH = 2;
const LAST_LATIN_CODE_POINT = 0x17f;
const COMBINING_ACCENTS = ['\u0300', '\u0301', '\u0302', '\u0303', '\u0308', '\u0327'];
/** The substitutions that change the length of a text, which a GLOB class cannot express. */
const SUBSTITUTIONS = Object.entries({
  œ: 'oe',
  Œ: 'oe',
  æ: 'ae',
  Æ: 'ae',
  ß: 'ss',
  ...Object.fromEntries(COMBINING_ACCENTS.map((accent) => [accent, '']))
});

/** The normalized words of `searchText`; none while it is too short to filter. */
export function getSearchWords(searchText: string): string[] {
  const normalizedText = normalizeText(searchText);
  return normalizedText.length < MIN_SEARCH_LENGTH ? [] : normalizedText.split(' ');
}

const getLatinVariants = createLazyValue(() => {
  const characters = Array.from({ length: LAST_LATIN_CODE_POINT + 1 }, (_, codePoint) =>
    String.fromCodePoint(codePoint)
  );
  return groupBy(
    characters.filter((character) => character.toLowerCase() !== character.toUpperCase()),
    normalizeText
  );
});

function createCharacterPattern(character: string): string {
  if ('*?['.includes(character)) return `[${character}]`;
  const upperCase = character.toUpperCase();
  if (upperCase === character) return character;
  return `[${(getLatinVariants().get(character) ?? [character, upperCase]).join('')}]`;
}

/**
 * True when `column` contains `word`, an item of `getSearchWords`. SQLite's LIKE ignores the case
 * of ASCII letters only, so each letter becomes a GLOB class of its variants.
 */
export function containsWord(column: SQLWrapper, word: string): SQL {
  const substitutedText = SUBSTITUTIONS.reduce(
    (expression, [pattern, replacement]) => sql`replace(${expression}, ${pattern}, ${replacement})`,
    sql`${column}`
  );
  return sql`${substitutedText} glob ${`*${[...word].map(createCharacterPattern).join('')}*`}`;
}

/** `IN` with one JSON parameter, so that no length of `values` reaches the parameter limit. */
export function isInList(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
