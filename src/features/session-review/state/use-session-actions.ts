import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import {
  useDeleteSessionMutation,
  useRestoreSessionMutation,
  type IdentificationSession
} from '@/entities/identification-session';
import {
  getApplicableAnswers,
  restoreIdentification,
  selectIdentification,
  useSavedSessionId
} from '@/features/identification';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch, useCatalog } from '@/shared/store';
import { useSnackbar, useUndoableDeletion } from '@/shared/ui';

export function useSessionDeletion() {
  const { t } = useTranslation('records');
  const [deleteRecord] = useDeleteSessionMutation();
  const [restoreRecord] = useRestoreSessionMutation();
  const deletedMessage = t('sessions.deleted');
  return useUndoableDeletion({ deletedMessage, deleteRecord, restoreRecord });
}

/** Returns the function that opens Identify with the answers of a saved session. */
export function useSessionLoading() {
  const { t } = useTranslation(['records', 'common']);
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const replacedIdentification = useSelector(selectIdentification);
  const savedSessionId = useSavedSessionId();

  return (session: IdentificationSession) => {
    const answers = getApplicableAnswers(catalog, session.answers);
    dispatch(restoreIdentification({ answers, savedSessionId: session.id }));
    navigation.navigate('Tabs', { screen: 'Identify' }, { pop: true });

    if (savedSessionId !== null || Object.keys(replacedIdentification.answers).length === 0) return;
    showSnackbar(t('sessions.loaded'), {
      label: t('common:undo'),
      onPress: () => dispatch(restoreIdentification(replacedIdentification))
    });
  };
}
