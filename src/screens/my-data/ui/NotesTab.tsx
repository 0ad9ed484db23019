import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { useSearchNotesInfiniteQuery } from '@/entities/note';
import {
  AddNoteButton,
  NoteCard,
  NoteDraftCard,
  useNewNoteDraftKeys,
  useNoteDeletion
} from '@/features/note-editing';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Column, IconButton } from '@/shared/ui';

import { EmptyRecords } from './EmptyRecords';
import { RecordList } from './RecordList';
import { useRecordSearch } from './use-record-search';

export function NotesTab() {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const search = useRecordSearch();
  const query = useSearchNotesInfiniteQuery(search.searchText);
  const draftKeys = useNewNoteDraftKeys();
  const deleteNote = useNoteDeletion();

  const drafts = (
    <Column gap="sm" style={styles.drafts}>
      {draftKeys.map((draftKey) => (
        <NoteDraftCard key={draftKey} draftKey={draftKey} />
      ))}
    </Column>
  );

  return (
    <RecordList
      name="notes"
      query={query}
      search={search}
      searchPlaceholder={t('notes.search')}
      getKey={(note) => note.id}
      renderRecord={(note) => <NoteCard note={note} isOwnerShown onDelete={deleteNote} />}
      header={draftKeys.length > 0 && search.searchText === '' ? drafts : undefined}
      action={
        <IconButton
          testID="add-note"
          icon={Plus}
          label={t('notes.add')}
          fill="brand"
          onPress={() => navigation.navigate('NoteEditor', { owner: {} })}
        />
      }
      emptyState={
        <EmptyRecords
          name="notes"
          speciesId="imleria-badia"
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
        >
          <AddNoteButton owner={{}} variant="primary" />
        </EmptyRecords>
      }
    />
  );
}

const styles = StyleSheet.create({ drafts: { paddingBottom: spacing.sm } });
