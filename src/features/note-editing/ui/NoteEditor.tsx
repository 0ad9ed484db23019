import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { TextInput } from 'react-native';

import { MAX_NOTE_LENGTH, type NoteWithOwner } from '@/entities/note';
import { useOwnerLabels, type RecordOwner } from '@/entities/record-owner';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { createStylesHook, radii, spacing, textStyles, useColors } from '@/shared/theme';
import {
  AppText,
  Button,
  Column,
  IconButton,
  Row,
  Screen,
  StackHeader,
  useAnnouncement,
  useCloseScreen,
  useSnackbar
} from '@/shared/ui';

import { useDraftDiscard, useNoteDeletion } from '../state/use-note-drafts';
import { useNoteForm } from '../state/use-note-form';

/** Larger status text would leave the field no room above the keyboard of a small phone. */
const MAX_STATUS_FONT_SCALE = 1.3;

/** Edits `note`, or writes a new note for `owner`. */
export function NoteEditor({ owner = {}, note }: { owner?: RecordOwner; note?: NoteWithOwner }) {
  const { t } = useTranslation(['records', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const closeScreen = useCloseScreen();
  const showSnackbar = useSnackbar();
  const { formatNumber } = useFormatters();
  const { getOwnerLabel, getSpeciesLabel } = useOwnerLabels();
  const form = useNoteForm(owner, note);
  const deleteNote = useNoteDeletion();
  const discardDraft = useDraftDiscard();
  const { draft } = form;
  useAnnouncement(form.errorMessage);

  const ownerLabel = note
    ? getOwnerLabel(note)
    : owner.speciesId && getSpeciesLabel(owner.speciesId);
  const title = ownerLabel ?? t(note ? 'notes.title' : 'notes.newTitle');

  async function handleSave() {
    if (!(await form.submitNote())) return;
    showSnackbar(t('notes.saved'));
    closeScreen();
  }

  const deleteButton = note && (
    <IconButton
      testID="delete-note"
      icon={Trash}
      label={t('notes.delete')}
      onPress={async () => (await deleteNote(note.id)) && closeScreen()}
    />
  );
  const footer = (
    <>
      {form.errorMessage !== undefined && (
        <AppText
          maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
          role="alert"
          variant="caption"
          color="danger"
        >
          {form.errorMessage}
        </AppText>
      )}
      <Row isWrapping>
        <Column style={styles.status}>
          <AppText
            testID="note-counter"
            maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
            variant="captionStrong"
            color={form.length > MAX_NOTE_LENGTH ? 'danger' : 'textSecondary'}
          >
            {t('notes.counter', {
              length: formatNumber(form.length),
              maxLength: formatNumber(MAX_NOTE_LENGTH)
            })}
          </AppText>
        </Column>
        <Button
          testID="save-note"
          label={t('common:save')}
          isBusy={form.isSaving}
          onPress={handleSave}
          style={styles.saveButton}
        />
      </Row>
    </>
  );
  const discardButton = draft && (
    <IconButton
      testID="discard-draft"
      icon={Undo2}
      label={t('notes.discardDraft')}
      onPress={() => discardDraft(draft)}
    />
  );

  return (
    <Screen
      testID="note-editor-screen"
      isScrollable={false}
      header={
        <StackHeader
          title={title}
          actions={
            (draft ?? note) && (
              <>
                {discardButton}
                {deleteButton}
              </>
            )
          }
        />
      }
      footer={footer}
    >
      {/* No maxLength: it counts UTF-16 code units and truncates a paste without notice. */}
      <TextInput
        testID="note-input"
        aria-label={t('notes.title')}
        multiline
        autoFocus={!note}
        value={form.text}
        onChangeText={form.changeText}
        placeholder={t('notes.placeholder')}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...textStyles.body,
    flex: 1,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    textAlignVertical: 'top',
    outlineColor: colors.accent
  },
  status: { flexGrow: 1 },
  saveButton: { flexGrow: 1 }
}));
