export { countCharacters, findNoteTextError, MAX_NOTE_LENGTH } from './note';
export type { Note, NoteWithOwner } from './note';
