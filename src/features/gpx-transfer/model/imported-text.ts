import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NOTE_LENGTH } from '@/entities/note/model';
import { MAX_NAME_LENGTH } from '@/entities/poi/model';

import type { GpxDescription } from './gpx-document';

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.push(grapheme) > maxLength)
      return `${graphemes
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
  }
  return text;
}

/** A name that is too long is shortened, and opens the note in full. `noteText` may be empty. */
export function splitNameAndNote(
  { name, description }: GpxDescription,
  defaultName: string,
  { isNoteTitled = false } = {}
) {
  const fullName = (name ?? defaultName).replace(/\s+/g, ' ');
  const shortName = truncateText(fullName, MAX_NAME_LENGTH);
  const body = description === name ? null : description;
  const hasTitle = shortName !== fullName || (isNoteTitled && body !== null);
  const paragraphs = [hasTitle && fullName, body];
  return {
    name: shortName,
    noteText: truncateText(paragraphs.filter(Boolean).join('\n\n'), MAX_NOTE_LENGTH)
  };
}
