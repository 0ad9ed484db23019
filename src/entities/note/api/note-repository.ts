import { and, eq, getTableColumns, or, type SQL } from 'drizzle-orm';

import {
  belongsToOwner,
  matchesOwnerWord,
  resolveOwnerLinks,
  selectOwnerSummary,
  type RecordOwner
} from '@/entities/record-owner/model';
import type { Catalog } from '@/shared/content';
import {
  containsWord,
  getSearchWords,
  orderNewestFirst,
  PAGE_SIZE,
  schema,
  type Orm
} from '@/shared/database';

import { countCharacters, findNoteTextError, MAX_NOTE_LENGTH, type Note } from '../model';

const { notes } = schema;

export interface NoteEdit {
  id: string;
  /** Applies to a new note only. */
  owner: RecordOwner;
  text: string;
}

function selectNotes(orm: Orm, condition: SQL | undefined) {
  return orm
    .select({ ...getTableColumns(notes), ...selectOwnerSummary(notes) })
    .from(notes)
    .where(condition)
    .orderBy(...orderNewestFirst(notes.createdAt));
}

export function searchNotes(orm: Orm, catalog: Catalog, searchText: string, offset: number) {
  const conditions = getSearchWords(searchText).map((word) =>
    or(containsWord(notes.text, word), matchesOwnerWord(catalog, notes, word))
  );
  return selectNotes(orm, and(...conditions))
    .limit(PAGE_SIZE)
    .offset(offset);
}

export function listOwnerNotes(orm: Orm, owner: RecordOwner) {
  return selectNotes(orm, belongsToOwner(notes, owner));
}

export async function findNote(orm: Orm, id: string) {
  const [note] = await selectNotes(orm, eq(notes.id, id));
  return note ?? null;
}

/** Inserts the note, or replaces the text of the note that has this id. */
export async function saveNote(orm: Orm, { id, owner, text }: NoteEdit, time: number) {
  if (findNoteTextError(text)) {
    throw new RangeError(
      `text must be non-blank with at most ${MAX_NOTE_LENGTH} characters, received ${countCharacters(text)}`
    );
  }
  await orm
    .insert(notes)
    .values({ id, ...resolveOwnerLinks(owner), text, createdAt: time, updatedAt: time })
    .onConflictDoUpdate({ target: notes.id, set: { text, updatedAt: time } });
  return null;
}

export async function deleteNote(orm: Orm, id: string): Promise<Note | null> {
  const [note] = await orm.delete(notes).where(eq(notes.id, id)).returning();
  return note ?? null;
}

export async function restoreNote(orm: Orm, note: Note) {
  await orm
    .insert(notes)
    .values({ ...note, ...resolveOwnerLinks(note) })
    .onConflictDoNothing();
  return null;
}
