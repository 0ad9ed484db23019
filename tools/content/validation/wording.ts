import type { ContentError } from '../content-error';

const REASSURANCE_PATTERN = /\bsafe(ly|r|st)?\b|\bsans (aucun )?(danger|risque)/i;

function listStrings(value: unknown, fieldPath: string[]): { field: string; text: string }[] {
  if (typeof value === 'string') return [{ field: fieldPath.join('.'), text: value }];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => listStrings(child, [...fieldPath, key]));
}

export function findReassuranceErrors(file: string, record: object): ContentError[] {
  return listStrings(record, []).flatMap(({ field, text }) => {
    const value = REASSURANCE_PATTERN.exec(text)?.[0];
    return value ? [{ file, field, value, message: 'forbidden wording' }] : [];
  });
}

/** Splits on whitespace and ignores the punctuation that French sets apart. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\d]/u.test(token)).length;
}

/** Matches whole words, ignoring case and punctuation. */
export function containsPhrase(text: string, phrase: string): boolean {
  const normalizeWords = (words: string) => ` ${words} `.toLowerCase().replace(/\P{L}+/gu, ' ');
  return normalizeWords(text).includes(normalizeWords(phrase));
}
