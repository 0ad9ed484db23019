import { useFindNoteQuery } from '@/entities/note';
import { NoteEditor } from '@/features/note-editing';
import { useTranslation } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { RecordLoader } from '@/shared/ui';

export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>) {
  return 'noteId' in params ? (
    <SavedNoteEditor noteId={params.noteId} />
  ) : (
    <NoteEditor owner={params.owner} />
  );
}

function SavedNoteEditor({ noteId }: { noteId: string }) {
  const { t } = useTranslation('records');
  const query = useFindNoteQuery(noteId);
  return (
    <RecordLoader
      title={t('notes.title')}
      query={query}
      renderScreen={(note) => <NoteEditor note={note} />}
    />
  );
}
