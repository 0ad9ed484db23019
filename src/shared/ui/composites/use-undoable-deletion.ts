import { useTranslation } from '@/shared/i18n';

import { useSnackbar } from './SnackbarProvider';

/** The trigger of an RTK Query mutation. */
type Mutation<Argument, Result> = (argument: Argument) => { unwrap(): Promise<Result> };

interface UndoableDeletion<Snapshot> {
  deletedMessage: string;
  /** Resolves to what `restoreRecord` needs, or to null when the record is already deleted. */
  deleteRecord: Mutation<string, Snapshot | null>;
  restoreRecord: Mutation<Snapshot, unknown>;
}

/** Returns a function that deletes by id, offers Undo, and resolves to true when it deleted. */
export function useUndoableDeletion<Snapshot>(deletion: UndoableDeletion<Snapshot>) {
  const { t } = useTranslation('common');
  const showSnackbar = useSnackbar();

  function restoreSnapshot(snapshot: Snapshot) {
    const retry = { label: t('retry'), onPress: () => restoreSnapshot(snapshot) };
    deletion
      .restoreRecord(snapshot)
      .unwrap()
      .catch(() => showSnackbar(t('saveFailed'), retry));
  }

  return async function deleteWithUndo(id: string): Promise<boolean> {
    try {
      const snapshot = await deletion.deleteRecord(id).unwrap();
      if (snapshot === null) return false;
      showSnackbar(deletion.deletedMessage, {
        label: t('undo'),
        onPress: () => restoreSnapshot(snapshot)
      });
      return true;
    } catch {
      showSnackbar(t('saveFailed'));
      return false;
    }
  };
}
