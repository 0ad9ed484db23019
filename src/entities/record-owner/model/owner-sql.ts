import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Catalog } from '@/shared/content';
import { containsWord, isInList, schema } from '@/shared/database';

import type { RecordOwner } from './record-owner';
import { findSpeciesIdsByWord } from './species-words';

const { identificationSessions: sessions, pois } = schema;

type OwnedTable = typeof schema.notes | typeof schema.userPhotos;

/** The tags of the records that an `OwnerSummary` is read from. */
export const OWNER_TAGS = ['Poi', 'IdentificationSession'] as const;

// Drizzle leaves column names unqualified in the selection of a single table, hence `${table}.`.
export function selectOwnerSummary(table: OwnedTable) {
  return {
    ownerSpeciesId: sql<string | null>`coalesce(${table}.species_id,
      (select chosen_species_id from ${sessions} where id = ${table}.session_id))`,
    poiName: sql<string | null>`(select name from ${pois} where id = ${table}.poi_id)`
  };
}

/** A species also owns the records of the identifications in which the user chose it. */
export function belongsToOwner(table: OwnedTable, owner: RecordOwner): SQL | undefined {
  const { speciesId, poiId, sessionId } = owner;
  return and(
    speciesId === undefined ? undefined : eq(selectOwnerSummary(table).ownerSpeciesId, speciesId),
    poiId === undefined ? undefined : eq(table.poiId, poiId),
    sessionId === undefined ? undefined : eq(table.sessionId, sessionId)
  );
}

/** Column values that drop the link to a point or identification deleted in the meantime. */
export function resolveOwnerLinks(owner: { [Key in keyof RecordOwner]: string | null }) {
  return {
    speciesId: owner.speciesId ?? null,
    poiId: sql`(select id from ${pois} where id = ${owner.poiId ?? null})`,
    sessionId: sql`(select id from ${sessions} where id = ${owner.sessionId ?? null})`
  };
}

/** Also matches the id, which is all that is known of a species that this edition lacks. */
export function matchesSpeciesWord(catalog: Catalog, speciesId: SQLWrapper, word: string) {
  return or(
    isInList(speciesId, findSpeciesIdsByWord(catalog, word)),
    sql`instr(${speciesId}, ${word}) > 0`
  );
}

export function matchesOwnerWord(catalog: Catalog, table: OwnedTable, word: string) {
  const { ownerSpeciesId, poiName } = selectOwnerSummary(table);
  return or(matchesSpeciesWord(catalog, ownerSpeciesId, word), containsWord(poiName, word));
}
