import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ComponentProps } from 'react';

import { useListOwnerNotesQuery } from '@/entities/note';
import type { RecordOwner } from '@/entities/record-owner';
import { useTranslation } from '@/shared/i18n';
import { Button, RecordSection, useIsNarrowLayout } from '@/shared/ui';

import { getDraftKey } from '../state/note-drafts-slice';
import { useHasNoteDraft, useNoteDeletion } from '../state/use-note-drafts';
import { NoteCard, NoteDraftCard } from './note-cards';

interface AddNoteButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  owner: RecordOwner;
}

export function AddNoteButton({ owner, variant = 'secondary' }: AddNoteButtonProps) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Button
      testID="add-note"
      variant={variant}
      icon={Pencil}
      label={t(isNarrowLayout ? 'notes.addShort' : 'notes.add')}
      aria-label={t('notes.add')}
      onPress={() => navigation.navigate('NoteEditor', { owner })}
    />
  );
}

interface NotesSectionProps {
  owner: RecordOwner;
  /** False on a screen with its own `AddNoteButton`; the section is then omitted while empty. */
  hasAddButton?: boolean;
}

export function NotesSection({ owner, hasAddButton = true }: NotesSectionProps) {
  const { t } = useTranslation('records');
  const query = useListOwnerNotesQuery(owner);
  const deleteNote = useNoteDeletion();
  const draftKey = getDraftKey({ owner });
  const hasDraft = useHasNoteDraft(draftKey);
  return (
    <RecordSection
      title={t('notes.sectionTitle')}
      query={query}
      initialCount={3}
      isHiddenWhenEmpty={!hasAddButton && !hasDraft}
      renderItems={(notes) =>
        notes.map((note) => <NoteCard key={note.id} note={note} onDelete={deleteNote} />)
      }
    >
      <NoteDraftCard draftKey={draftKey} />
      {hasAddButton && <AddNoteButton owner={owner} />}
    </RecordSection>
  );
}
