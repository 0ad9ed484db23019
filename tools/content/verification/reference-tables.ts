import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { getGenus, type SpeciesRecord } from '../records/species-record';

const UNRELIABLE_SOURCE_ID = 'raiibe';

/** Returns the rows of `tableName` grouped by `keyColumn`, without the unreliable source. */
function readTable<Column extends string>(
  directory: string,
  tableName: string,
  keyColumn: string,
  columns: readonly [Column, ...Column[]]
): Map<string, Record<Column, string>[]> {
  const rowSchema = z.record(z.enum(columns), z.string());
  const text = readFileSync(path.join(directory, `${tableName}.csv`), 'utf8');
  const rowsByKey = new Map<string, Record<Column, string>[]>();
  for (const row of parse<Record<string, string>>(text, { columns: true, bom: true })) {
    if (row.source_id === UNRELIABLE_SOURCE_ID) continue;
    const key = z.string().parse(row[keyColumn]);
    const cells = rowSchema.parse(Object.fromEntries(columns.map((name) => [name, row[name]])));
    rowsByKey.set(key, [...(rowsByKey.get(key) ?? []), cells]);
  }
  return rowsByKey;
}

export function readReferenceTables(directory: string) {
  return {
    taxonomy: readTable(directory, 'taxonomy', 'species', [
      'species',
      'authority',
      'family',
      'order',
      'source_id',
      'fongibase_name',
      'gbif_name',
      'gbif_family'
    ]),
    genusTaxonomy: readTable(directory, 'taxonomy', 'genus', ['family', 'order']),
    synonyms: readTable(directory, 'synonyms', 'species', [
      'synonym',
      'authority',
      'relation',
      'source_id'
    ]),
    commonNames: readTable(directory, 'common-names', 'species', [
      'language',
      'common_name',
      'source_id'
    ]),
    ratings: readTable(directory, 'edibility', 'species', ['normalized_rating', 'source_id']),
    genusRatings: readTable(directory, 'edibility-genera', 'genus', [
      'raw_rating',
      'scope',
      'source_id'
    ]),
    frequency: readTable(directory, 'frequency', 'species', [
      'france_record_count',
      'gbif_france_precise_record_count',
      'in_denmark_checklist'
    ]),
    traits: readTable(directory, 'traits', 'species', ['species'])
  };
}

type ReferenceTables = ReturnType<typeof readReferenceTables>;

/** Returns the rows about `record`, or undefined when taxonomy.csv lacks its join key. */
export function getReferenceRows(tables: ReferenceTables, record: SpeciesRecord) {
  const key = record.referenceName ?? record.sciName;
  const taxonomy = tables.taxonomy.get(key)?.[0];
  if (!taxonomy) return undefined;
  const genera = [...new Set([key, record.sciName].map(getGenus))];
  return {
    taxonomy,
    genusTaxonomy: tables.genusTaxonomy.get(getGenus(record.sciName)) ?? [],
    synonyms: tables.synonyms.get(key) ?? [],
    commonNames: tables.commonNames.get(key) ?? [],
    ratings: tables.ratings.get(key) ?? [],
    genusRatings: genera.flatMap((genus) => tables.genusRatings.get(genus) ?? []),
    frequency: tables.frequency.get(key)?.[0],
    hasTraits: tables.traits.has(key)
  };
}

export type ReferenceRows = NonNullable<ReturnType<typeof getReferenceRows>>;
