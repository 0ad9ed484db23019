export { NoteEditorScreen } from './ui/NoteEditorScreen';
