import { Keyboard } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { useDeleteNoteMutation, useRestoreNoteMutation } from '@/entities/note';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { useSnackbar, useUndoableDeletion } from '@/shared/ui';

import {
  deleteNoteDraft,
  getDraftKey,
  setNoteDraft,
  type NoteDraft,
  type NoteDrafts
} from './note-drafts-slice';

interface State {
  noteDrafts: NoteDrafts;
}

export function useNoteDraft(draftKey: string): NoteDraft | undefined {
  return useSelector((state: State) => state.noteDrafts[draftKey]);
}

export function useHasNoteDraft(draftKey: string): boolean {
  return useSelector((state: State) => draftKey in state.noteDrafts);
}

/** Keys, not drafts, so that typing does not render the lists under the editor. */
export function useNewNoteDraftKeys(): string[] {
  return useSelector(
    ({ noteDrafts }: State) =>
      Object.values(noteDrafts)
        .filter(({ noteId }) => noteId === undefined)
        .map(getDraftKey),
    shallowEqual
  );
}

export function useDraftDiscard() {
  const { t } = useTranslation(['records', 'common']);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  return (draft: NoteDraft) => {
    dispatch(deleteNoteDraft(getDraftKey(draft)));
    // The keyboard would cover Undo.
    Keyboard.dismiss();
    showSnackbar(t('notes.draftDiscarded'), {
      label: t('common:undo'),
      onPress: () => dispatch(setNoteDraft(draft))
    });
  };
}

export function useNoteDeletion() {
  const { t } = useTranslation('records');
  const dispatch = useAppDispatch();
  const [deleteRecord] = useDeleteNoteMutation();
  const [restoreRecord] = useRestoreNoteMutation();
  const deletedMessage = t('notes.deleted');
  const deleteWithUndo = useUndoableDeletion({ deletedMessage, deleteRecord, restoreRecord });
  return async (noteId: string) => {
    const isDeleted = await deleteWithUndo(noteId);
    if (isDeleted) dispatch(deleteNoteDraft(noteId));
    return isDeleted;
  };
}
