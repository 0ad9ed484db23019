import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { useSnackbar } from '@/shared/ui';

import {
  openCriterion,
  restartIdentification,
  restoreIdentification,
  selectIdentification
} from './identification-slice';
import { useSavedSessionId } from './use-saved-session-id';

/** Actions that lead back to the Questions screen from anywhere. */
export function useIdentificationActions() {
  const { t } = useTranslation(['identify', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const identification = useSelector(selectIdentification);
  const savedSessionId = useSavedSessionId();

  function showQuestions() {
    navigation.navigate('Tabs', { screen: 'Identify' }, { pop: true });
  }

  function openQuestion(criterionId: string) {
    dispatch(openCriterion(criterionId));
    showQuestions();
  }

  function restartQuestions() {
    dispatch(restartIdentification());
    showQuestions();
    if (savedSessionId !== null) return;
    showSnackbar(t('restarted'), {
      label: t('common:undo'),
      onPress: () => dispatch(restoreIdentification(identification))
    });
  }

  return { openQuestion, restartQuestions };
}
