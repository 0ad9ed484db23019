import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import {
  useDeleteSessionMutation,
  useRestoreSessionMutation,
  type IdentificationSession
} from '@/entities/identification-session';
import {
  getApplicableAnswers,
  restoreIdentification,
  selectIdentification
} from '@/features/identification';
import { useAppDispatch, useCatalog } from '@/shared/store';
import { useSnackbar, useUndoableDeletion } from '@/shared/ui';

type State = Parameters<typeof selectIdentification>[0];

export function useSessionDeletion() {
  const { t } = useTranslation('records');
  const dispatch = useAppDispatch();
  // Read on demand: a subscription would render the list of sessions on every answer.
  const store = useStore<State>();
  const [deleteRecord] = useDeleteSessionMutation();
  const [restoreRecord] = useRestoreSessionMutation();
  const deletedMessage = t('sessions.deleted');
  const deleteWithUndo = useUndoableDeletion({ deletedMessage, deleteRecord, restoreRecord });

  return async (sessionId: string) => {
    const isDeleted = await deleteWithUndo(sessionId);
    const identification = selectIdentification(store.getState());
    // Results must offer to save these answers again.
    if (isDeleted && identification.savedSessionId === sessionId) {
      dispatch(restoreIdentification({ ...identification, savedSessionId: null }));
    }
    return isDeleted;
  };
}

/** Returns the function that opens Identify with the answers of a saved session. */
export function useSessionLoading() {
  const { t } = useTranslation(['records', 'common']);
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const replacedIdentification = useSelector(selectIdentification);

  return (session: IdentificationSession) => {
    const answers = getApplicableAnswers(catalog, session.answers);
    dispatch(restoreIdentification({ answers, savedSessionId: session.id }));
    navigation.navigate('Tabs', { screen: 'Identify' }, { pop: true });

    const { answers: replacedAnswers, savedSessionId } = replacedIdentification;
    if (savedSessionId !== null || Object.keys(replacedAnswers).length === 0) return;
    showSnackbar(t('sessions.loaded'), {
      label: t('common:undo'),
      onPress: () => dispatch(restoreIdentification(replacedIdentification))
    });
  };
}
