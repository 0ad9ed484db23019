import { and, eq, or, sql, type SQL } from 'drizzle-orm';

import { matchesSpeciesWord } from '@/entities/record-owner/model';
import type { Catalog } from '@/shared/content';
import {
  containsWord,
  getSearchWords,
  isInList,
  orderNewestFirst,
  schema,
  type Orm
} from '@/shared/database';

import { assertValidName, type Poi } from '../model/poi';

const { identificationSessions, notes, pois, tracks, userPhotos } = schema;

// 9 columns a row, far below SQLite's limit of 32,766 parameters.
const INSERT_BATCH_SIZE = 200;

/** The tables whose `poiId` the foreign key clears when the point is deleted. */
const LINKED_TABLES = [notes, userPhotos, identificationSessions];

export type PoiChanges = Partial<Omit<Poi, 'id' | 'createdAt' | 'updatedAt'>>;

export interface DeletedPoi {
  poi: Poi;
  /** One list of ids for each of `LINKED_TABLES`. */
  linkedIds: string[][];
  trackIds: string[];
}

/** Newest first. */
export async function listPois(orm: Orm, condition?: SQL): Promise<Poi[]> {
  return orm
    .select()
    .from(pois)
    .where(condition)
    .orderBy(...orderNewestFirst(pois.createdAt));
}

/** Matches each word against the name and the linked species. */
export function searchPois(orm: Orm, catalog: Catalog, searchText: string): Promise<Poi[]> {
  const conditions = getSearchWords(searchText).map((word) =>
    or(
      containsWord(pois.name, word),
      sql`exists (select 1 from json_each(${pois.speciesIds}) as link
        where ${matchesSpeciesWord(catalog, sql`link.value`, word)})`
    )
  );
  return listPois(orm, and(...conditions));
}

export async function findPoi(orm: Orm, id: string): Promise<Poi | null> {
  const [poi] = await orm.select().from(pois).where(eq(pois.id, id));
  return poi ?? null;
}

/** Skips the points whose id exists, and returns the number of inserted points. */
export async function insertPois(orm: Orm, newPois: Poi[]): Promise<number> {
  newPois.forEach((poi) => assertValidName(poi.name));
  let insertedCount = 0;
  for (let offset = 0; offset < newPois.length; offset += INSERT_BATCH_SIZE) {
    const insertedRows = await orm
      .insert(pois)
      .values(newPois.slice(offset, offset + INSERT_BATCH_SIZE))
      .onConflictDoNothing()
      .returning({ id: pois.id });
    insertedCount += insertedRows.length;
  }
  return insertedCount;
}

export async function updatePoi(orm: Orm, id: string, changes: PoiChanges, time: number) {
  if (changes.name !== undefined) assertValidName(changes.name);
  await orm
    .update(pois)
    .set({ ...changes, updatedAt: time })
    .where(eq(pois.id, id));
  return null;
}

export async function deletePoi(orm: Orm, id: string): Promise<DeletedPoi | null> {
  const linkedIds: string[][] = [];
  for (const table of LINKED_TABLES) {
    const rows = await orm.select({ id: table.id }).from(table).where(eq(table.poiId, id));
    linkedIds.push(rows.map((row) => row.id));
  }
  const trackRows = await orm.select().from(tracks).where(eq(tracks.startPoiId, id));
  const [poi] = await orm.delete(pois).where(eq(pois.id, id)).returning();
  return poi ? { poi, linkedIds, trackIds: trackRows.map((row) => row.id) } : null;
}

export async function restorePoi(orm: Orm, { poi, linkedIds, trackIds }: DeletedPoi) {
  await insertPois(orm, [poi]);
  for (const [index, table] of LINKED_TABLES.entries()) {
    await orm
      .update(table)
      .set({ poiId: poi.id })
      .where(isInList(table.id, linkedIds[index] ?? []));
  }
  await orm.update(tracks).set({ startPoiId: poi.id }).where(isInList(tracks.id, trackIds));
  return null;
}
