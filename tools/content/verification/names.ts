import type { CommonNameLanguage } from '../../../src/shared/content/types';
import { type ContentError, createSpeciesError } from '../content-error';
import type { SpeciesRecord } from '../records/species-record';
import type { ReferenceRows } from './reference-tables';

/** The sources differ in case, accents, spacing and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}&()]/gu, '');
}

/** Returns the ids of the sources that list the common name `name`. */
export function getNameSourceIds(
  rows: ReferenceRows,
  language: CommonNameLanguage,
  name: string
): string[] {
  return rows.commonNames
    .filter((row) => row.language === language)
    .filter((row) => normalizeName(row.common_name) === normalizeName(name))
    .map((row) => row.source_id);
}

/** Maps a misspelled author of the reference tables to the correct spelling. */
const AUTHOR_CORRECTIONS: Record<string, string> = { Morettii: 'Moretti' };

function correctAuthors(authority: string): string {
  return authority.replace(/\p{L}+/gu, (word) => AUTHOR_CORRECTIONS[word] ?? word);
}

/** Empty when the tables give no authority for `sciName`. */
export function getAuthorities({ taxonomy, synonyms }: ReferenceRows, sciName: string): string[] {
  const authorities =
    sciName === taxonomy.species
      ? [taxonomy.authority]
      : synonyms
          .filter(({ synonym, relation }) => synonym === sciName && relation !== 'misapplied')
          .map(({ authority }) => authority);
  // "ss." (sensu), like a misapplied row, cites an interpretation of the name, not its author.
  return authorities
    .filter((authority) => authority !== '' && !authority.startsWith('ss.'))
    .map(correctAuthors);
}

function findClassificationErrors(record: SpeciesRecord, rows: ReferenceRows): ContentError[] {
  // A few rows keep an obsolete family or order, so those of the displayed genus are accepted too.
  const taxa = [rows.taxonomy, ...rows.genusTaxonomy];
  const expectedValues = {
    family: new Set([...taxa.map(({ family }) => family), rows.taxonomy.gbif_family]),
    order: new Set(taxa.map(({ order }) => order))
  };
  return (['family', 'order'] as const)
    .filter((field) => !expectedValues[field].has(record[field]))
    .map((field) => {
      const message = `expected ${[...expectedValues[field]].filter(Boolean).join(' or ')}`;
      return createSpeciesError(record, field, record[field], message);
    });
}

export function findNameErrors(record: SpeciesRecord, rows: ReferenceRows): ContentError[] {
  const { species, fongibase_name, gbif_name } = rows.taxonomy;
  const knownNames = [
    species,
    fongibase_name,
    gbif_name,
    ...rows.synonyms.map((row) => row.synonym)
  ];
  const errors = [
    { field: 'sciName', name: record.sciName },
    ...record.synonyms.map((name) => ({ field: 'synonyms', name }))
  ]
    .filter(({ name }) => !knownNames.includes(name))
    .map(({ field, name }) =>
      createSpeciesError(record, field, name, `not a name of ${species} in the reference tables`)
    );

  const authorities = getAuthorities(rows, record.sciName);
  const isListed = authorities.map(normalizeName).includes(normalizeName(record.authority));
  if (authorities.length > 0 && !isListed) {
    const message = `expected ${authorities.join(' or ')}`;
    errors.push(createSpeciesError(record, 'authority', record.authority, message));
  }
  return [...errors, ...findClassificationErrors(record, rows)];
}
