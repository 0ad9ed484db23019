import { distance as getEditDistance } from 'fastest-levenshtein';

import type { Language, Species } from '@/shared/content';

import { getSearchEntries } from './search-entries';
import { normalizeQuery } from './search-species';

const MAX_SUGGESTION_COUNT = 3;

/** The names spelled closest to `query`, best first; at equal distance, the commoner species. */
export function suggestNames(
  speciesList: readonly Species[],
  query: string,
  language: Language
): string[] {
  const distanceFunctions = normalizeQuery(query).split(' ').map(createDistanceFunction);
  const candidates: { name: string; distance: number; recordCount: number }[] = [];
  for (const species of speciesList) {
    for (const { field, text, wordList } of getSearchEntries(species, language).entries) {
      if (field === 'summary') continue;
      const distance = getNameDistance(wordList, distanceFunctions);
      if (distance === Infinity) continue;
      candidates.push({ name: text, distance, recordCount: species.franceRecordCount });
    }
  }
  candidates.sort(
    (first, second) => first.distance - second.distance || second.recordCount - first.recordCount
  );
  return [...new Set(candidates.map(({ name }) => name))].slice(0, MAX_SUGGESTION_COUNT);
}

type DistanceFunction = (word: string) => number;

/** Sums the distance from each token to its closest word; Infinity when a token has none. */
function getNameDistance(nameWords: string[], distanceFunctions: DistanceFunction[]): number {
  let totalDistance = 0;
  for (const getDistance of distanceFunctions) {
    let minDistance = Infinity;
    for (const word of nameWords) minDistance = Math.min(minDistance, getDistance(word));
    totalDistance += minDistance;
    if (totalDistance === Infinity) break;
  }
  return totalDistance;
}

/** The returned function yields Infinity for a word that is too far from `token`. */
function createDistanceFunction(token: string): DistanceFunction {
  // One edit from 3 letters, two from 5, three from 8.
  const maxDistance = Math.min(3, Math.floor((token.length + 1) / 3));
  return (word) => {
    // Rejects most words without an edit distance; few misspellings change both first letters.
    if (word[0] !== token[0] && word[1] !== token[1] && word[0] !== token[1]) return Infinity;
    if (word.startsWith(token)) return 0;
    if (token.length < 3 || Math.abs(word.length - token.length) > maxDistance) return Infinity;
    const distance = getEditDistance(token, word);
    return distance <= maxDistance ? distance : Infinity;
  };
}
