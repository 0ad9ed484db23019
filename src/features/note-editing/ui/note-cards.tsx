import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';

import type { NoteWithOwner } from '@/entities/note';
import { useOwnerLabels } from '@/entities/record-owner';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { AppText, Badge, Column, DeletableCard } from '@/shared/ui';

import { useDraftDiscard, useHasNoteDraft, useNoteDraft } from '../state/use-note-drafts';

/** More than three lines hold; laying out the rest of a long note would slow the list. */
const EXCERPT_LENGTH = 400;

interface NoteCardProps {
  note: NoteWithOwner;
  isOwnerShown?: boolean;
  onDelete: (noteId: string) => void;
}

export function NoteCard({ note, isOwnerShown, onDelete }: NoteCardProps) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { getOwnerLabel } = useOwnerLabels();
  return (
    <DeletableCard
      testID="note-card"
      deleteLabel={t('notes.delete')}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      onDelete={() => onDelete(note.id)}
    >
      <NoteExcerpt
        overline={formatDate(note.createdAt)}
        title={isOwnerShown ? getOwnerLabel(note) : undefined}
        text={note.text}
        hasDraft={useHasNoteDraft(note.id)}
      />
    </DeletableCard>
  );
}

/** A new note that was left unsaved. Renders nothing when `draftKey` has no draft. */
export function NoteDraftCard({ draftKey }: { draftKey: string }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { getSpeciesLabel } = useOwnerLabels();
  const discardDraft = useDraftDiscard();
  const draft = useNoteDraft(draftKey);
  if (!draft) return null;
  const { owner, text } = draft;
  return (
    <DeletableCard
      testID="draft-card"
      deleteLabel={t('notes.discardDraft')}
      onPress={() => navigation.navigate('NoteEditor', { owner })}
      onDelete={() => discardDraft(draft)}
    >
      <NoteExcerpt
        title={owner.speciesId && getSpeciesLabel(owner.speciesId)}
        text={text}
        hasDraft
      />
    </DeletableCard>
  );
}

interface NoteExcerptProps {
  overline?: string;
  title?: string;
  text: string;
  hasDraft: boolean;
}

function NoteExcerpt({ overline, title, text, hasDraft }: NoteExcerptProps) {
  const { t } = useTranslation('records');
  return (
    <Column isFlexible gap="xs" style={styles.excerpt}>
      {overline !== undefined && (
        <AppText variant="captionStrong" color="accent">
          {overline}
        </AppText>
      )}
      {title !== undefined && <AppText variant="heading">{title}</AppText>}
      <AppText numberOfLines={3}>{text.trimStart().slice(0, EXCERPT_LENGTH)}</AppText>
      {hasDraft && <Badge icon={Pencil} tone="brand" label={t('notes.draft')} />}
    </Column>
  );
}

const styles = StyleSheet.create({ excerpt: { paddingLeft: spacing.xs } });
