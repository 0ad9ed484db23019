import type { Language, Species } from '@/shared/content';
import { normalizeText } from '@/shared/lib';

import { getSearchEntries, type SearchEntry } from './search-entries';

const MIN_QUERY_LENGTH = 2;
/** Shorter queries occur inside too many unrelated words. */
const MIN_INFIX_LENGTH = 4;

// The rank of a match is the sum of one value of each table; the lowest rank comes first.
const FIELD_RANKS = {
  displayedName: 0,
  commonName: 1,
  synonym: 2,
  foreignName: 100,
  family: 200,
  summary: 300
};
const MATCH_RANKS = { exact: 0, prefix: 10, wordPrefixes: 20, infix: 30 };

export interface SearchResult {
  species: Species;
  /** The best-ranked text that matched; absent while the query is too short to filter. */
  match?: SearchEntry;
}

interface ParsedQuery {
  /** Normalised, with a space before each word, like `SearchEntry.forms`. */
  form: string;
  /** `form` as one word, so that "death cap" matches "Deathcap". */
  compoundForm: string;
  tokens: string[];
  /** Each token preceded by a space. */
  wordPrefixes: string[];
}

export function isSearchQuery(query: string): boolean {
  return Math.min(query.trim().length, normalizeQuery(query).length) >= MIN_QUERY_LENGTH;
}

/** Also removes the full stop of an abbreviated genus, as in "B. edulis". */
export function normalizeQuery(query: string): string {
  return normalizeText(query.replace(/^(\s*[a-z])\./i, '$1 '));
}

/** Returns each matching species once, best first; equal ranks keep the order of `speciesList`. */
export function searchSpecies(
  speciesList: readonly Species[],
  query: string,
  language: Language
): SearchResult[] {
  if (!isSearchQuery(query)) return speciesList.map((species) => ({ species }));

  const parsedQuery = parseQuery(query);
  const rankedResults: { result: SearchResult; rank: number }[] = [];
  const multiEntryResults: SearchResult[] = [];
  for (const species of speciesList) {
    const { entries, words } = getSearchEntries(species, language);
    if (!parsedQuery.tokens.every((token) => words.includes(token))) continue;
    const { match, rank } = findBestMatch(entries, parsedQuery);
    if (match) rankedResults.push({ result: { species, match }, rank });
    else if (parsedQuery.wordPrefixes.every((wordPrefix) => words.includes(wordPrefix))) {
      multiEntryResults.push({ species, match: findPartialMatch(entries, parsedQuery) });
    }
  }
  // Keywords spread over several texts, such as "suillus larch", count when no single text matches.
  if (rankedResults.length === 0) return multiEntryResults;
  return rankedResults
    .sort((first, second) => first.rank - second.rank)
    .map(({ result }) => result);
}

function parseQuery(query: string): ParsedQuery {
  const text = normalizeQuery(query);
  const tokens = text.split(' ');
  return {
    form: ` ${text}`,
    compoundForm: ` ${tokens.join('')}`,
    tokens,
    wordPrefixes: tokens.map((token) => ` ${token}`)
  };
}

function findBestMatch(entries: SearchEntry[], query: ParsedQuery) {
  let match: SearchEntry | undefined;
  let rank = Infinity;
  for (const entry of entries) {
    const entryRank = FIELD_RANKS[entry.field] + getMatchRank(entry, query);
    if (entryRank < rank) [match, rank] = [entry, entryRank];
  }
  return { match, rank };
}

/** The first entry with a word of the query that the displayed names lack. */
function findPartialMatch(entries: SearchEntry[], { wordPrefixes }: ParsedQuery) {
  return wordPrefixes
    .map((wordPrefix) => entries.find((entry) => entry.words.includes(wordPrefix)))
    .find((entry) => entry?.field !== 'displayedName');
}

/** Returns Infinity when `entry` does not match. */
function getMatchRank({ field, forms, words }: SearchEntry, query: ParsedQuery): number {
  if (forms.includes(query.compoundForm)) return MATCH_RANKS.exact;
  if (query.wordPrefixes.every((wordPrefix) => words.includes(wordPrefix))) {
    if (forms.includes(query.form)) return MATCH_RANKS.exact;
    const isPrefix = forms.some((form) => form.startsWith(query.form));
    return isPrefix ? MATCH_RANKS.prefix : MATCH_RANKS.wordPrefixes;
  }
  if (words.includes(query.compoundForm)) return MATCH_RANKS.wordPrefixes;
  // Compound names: "steinpilz" in "Sommersteinpilz", "boletus" in "Rubroboletus".
  const infix = query.form.slice(1);
  const isInfix = field !== 'summary' && infix.length >= MIN_INFIX_LENGTH && words.includes(infix);
  return isInfix ? MATCH_RANKS.infix : Infinity;
}
