import { useState } from 'react';

import {
  countCharacters,
  findNoteTextError,
  MAX_NOTE_LENGTH,
  useSaveNoteMutation,
  type Note
} from '@/entities/note';
import type { RecordOwner } from '@/entities/record-owner';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch, useDependencies } from '@/shared/store';

import { deleteNoteDraft, getDraftKey, setNoteDraft } from './note-drafts-slice';
import { useNoteDraft } from './use-note-drafts';

/** The text lives in the persisted draft from the first keystroke until it is saved. */
export function useNoteForm(owner: RecordOwner, note?: Note) {
  const { t } = useTranslation(['records', 'common']);
  const dispatch = useAppDispatch();
  const { services } = useDependencies();
  // One id per visit, so that a double tap on Save writes one note.
  const [id] = useState(() => note?.id ?? services.createId());
  const [savedText, setSavedText] = useState(note?.text ?? '');
  const [failure, setFailure] = useState<'empty' | 'writeFailed'>();
  const [saveNote, { isLoading: isSaving }] = useSaveNoteMutation();

  const target = { noteId: note?.id, owner };
  const draftKey = getDraftKey(target);
  const draft = useNoteDraft(draftKey);
  const text = draft?.text ?? savedText;
  const length = countCharacters(text);

  function changeText(newText: string) {
    setFailure(undefined);
    dispatch(
      newText === savedText ? deleteNoteDraft(draftKey) : setNoteDraft({ ...target, text: newText })
    );
  }

  /** Resolves to true when the note is stored. */
  async function submitNote(): Promise<boolean> {
    const textError = findNoteTextError(text);
    setFailure(textError === 'empty' ? 'empty' : undefined);
    if (textError) return false;
    const { error } = await saveNote({ id, owner, text });
    if (error) {
      setFailure('writeFailed');
      return false;
    }
    setSavedText(text);
    dispatch(deleteNoteDraft(draftKey));
    return true;
  }

  function getErrorMessage() {
    if (length > MAX_NOTE_LENGTH) return t('notes.tooLong', { count: length - MAX_NOTE_LENGTH });
    return failure && t(failure === 'empty' ? 'notes.empty' : 'common:saveFailed');
  }

  return { draft, text, length, errorMessage: getErrorMessage(), isSaving, changeText, submitNote };
}
