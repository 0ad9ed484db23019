import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { OwnerSummary } from '@/entities/record-owner/model';
import type { schema } from '@/shared/database';

/** In the units of `countCharacters`. */
export const MAX_NOTE_LENGTH = 5000;

export type Note = typeof schema.notes.$inferSelect;
export type NoteWithOwner = Note & OwnerSummary;

/** Counts grapheme clusters, so that any emoji is one character. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function findNoteTextError(text: string): 'empty' | 'tooLong' | undefined {
  if (text.trim() === '') return 'empty';
  // A text never has more grapheme clusters than UTF-16 code units.
  const isTooLong = text.length > MAX_NOTE_LENGTH && countCharacters(text) > MAX_NOTE_LENGTH;
  return isTooLong ? 'tooLong' : undefined;
}
