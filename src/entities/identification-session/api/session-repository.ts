import { and, eq, getTableColumns, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';

import { matchesSpeciesWord, resolveOwnerLinks } from '@/entities/record-owner/model';
import type { Catalog } from '@/shared/content';
import {
  containsWord,
  getSearchWords,
  orderNewestFirst,
  PAGE_SIZE,
  schema,
  type Orm
} from '@/shared/database';

import type { IdentificationSession } from '../model/identification-session';

const { identificationSessions: sessions, notes, pois, userPhotos } = schema;

export type SessionChanges = Partial<
  Pick<IdentificationSession, 'chosenSpeciesId' | 'poiId' | 'lat' | 'lon' | 'accuracyM'>
>;

export interface DeletedSession {
  session: IdentificationSession;
  noteIds: string[];
  photoIds: string[];
}

/** The SQL counterpart of `getSessionSpeciesId`. */
const sessionSpeciesId = sql`coalesce(${sessions.chosenSpeciesId},
  case when ${sessions.topResults} ->> '$[0].score' is not ${sessions.topResults} ->> '$[1].score'
  then ${sessions.topResults} ->> '$[0].speciesId' end)`;

const coverFileUri = sql<string | null>`(select file_uri from ${userPhotos}
  where session_id = ${sessions}.id order by rowid limit 1)`;

function hasMatchingLeader(catalog: Catalog, word: string): SQL {
  return sql`exists (select 1 from json_each(${sessions.topResults}) as result
    where result.value ->> 'score' = ${sessions.topResults} ->> '$[0].score'
    and ${matchesSpeciesWord(catalog, sql`(result.value ->> 'speciesId')`, word)})`;
}

function selectSessions(orm: Orm, condition: SQL | undefined) {
  return orm
    .select({ ...getTableColumns(sessions), coverFileUri })
    .from(sessions)
    .where(condition)
    .orderBy(...orderNewestFirst(sessions.createdAt));
}

export function searchSessions(orm: Orm, catalog: Catalog, searchText: string, offset: number) {
  const conditions = getSearchWords(searchText).map((word) => {
    const noteMatches = orm
      .select({ id: notes.sessionId })
      .from(notes)
      .where(and(eq(notes.sessionId, sessions.id), containsWord(notes.text, word)));
    const poiMatches = orm.select({ id: pois.id }).from(pois).where(containsWord(pois.name, word));
    return or(
      matchesSpeciesWord(catalog, sessions.chosenSpeciesId, word),
      and(isNull(sessions.chosenSpeciesId), hasMatchingLeader(catalog, word)),
      inArray(sessions.id, noteMatches),
      inArray(sessions.poiId, poiMatches)
    );
  });
  return selectSessions(orm, and(...conditions))
    .limit(PAGE_SIZE)
    .offset(offset);
}

export function listSpeciesSessions(orm: Orm, speciesId: string) {
  return selectSessions(orm, eq(sessionSpeciesId, speciesId));
}

export async function findSession(orm: Orm, id: string) {
  const [session] = await selectSessions(orm, eq(sessions.id, id));
  return session ?? null;
}

export async function updateSession(orm: Orm, id: string, changes: SessionChanges, time: number) {
  await orm
    .update(sessions)
    .set({ ...changes, updatedAt: time })
    .where(eq(sessions.id, id));
  return null;
}

/** The foreign keys unlink the session's notes and photos, which remain. */
export async function deleteSession(orm: Orm, id: string): Promise<DeletedSession | null> {
  const listLinkedIds = async (table: typeof notes | typeof userPhotos) => {
    const rows = await orm.select({ id: table.id }).from(table).where(eq(table.sessionId, id));
    return rows.map((row) => row.id);
  };
  const noteIds = await listLinkedIds(notes);
  const photoIds = await listLinkedIds(userPhotos);
  const [session] = await orm.delete(sessions).where(eq(sessions.id, id)).returning();
  return session ? { session, noteIds, photoIds } : null;
}

export async function restoreSession(orm: Orm, { session, noteIds, photoIds }: DeletedSession) {
  const { poiId } = resolveOwnerLinks({ poiId: session.poiId });
  await orm
    .insert(sessions)
    .values({ ...session, poiId })
    .onConflictDoNothing();
  const link = { sessionId: session.id };
  await orm.update(notes).set(link).where(inArray(notes.id, noteIds));
  await orm.update(userPhotos).set(link).where(inArray(userPhotos.id, photoIds));
  return null;
}
