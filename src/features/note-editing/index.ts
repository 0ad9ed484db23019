export { noteDraftsSlice, restoreNoteDrafts, type NoteDrafts } from './state/note-drafts-slice';
export { useNewNoteDraftKeys, useNoteDeletion } from './state/use-note-drafts';
export { NoteCard, NoteDraftCard } from './ui/note-cards';
export { NoteEditor } from './ui/NoteEditor';
export { AddNoteButton, NotesSection } from './ui/NotesSection';
