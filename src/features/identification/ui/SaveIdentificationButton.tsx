import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { useSelector } from 'react-redux';

import { useAddSessionMutation } from '@/entities/identification-session';
import { linkCurrentPosition, PositionConsent } from '@/features/session-position';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch, useCatalog } from '@/shared/store';
import { Button, Row, useAnnouncement, useSnackbar } from '@/shared/ui';

import { getApplicableAnswers, type Candidate } from '../model';
import { markIdentificationSaved, selectIdentification } from '../state/identification-slice';
import { useIdentificationActions } from '../state/use-identification-actions';
import { useSavedSessionId } from '../state/use-saved-session-id';

/** "Save identification", which becomes "Next mushroom" once these answers are saved. */
export function SaveIdentificationButton({ candidates }: { candidates: Candidate[] }) {
  const { t } = useTranslation(['identify', 'common']);
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { answers } = useSelector(selectIdentification);
  const savedSessionId = useSavedSessionId();
  const { restartQuestions } = useIdentificationActions();
  const [addSession, { isLoading, isSuccess }] = useAddSessionMutation();
  useAnnouncement(isSuccess ? t('saved') : undefined);

  async function saveIdentification() {
    const { data: sessionId } = await addSession({
      answers: getApplicableAnswers(catalog, answers),
      topResults: candidates.map(({ species, score }) => ({ speciesId: species.id, score }))
    });
    if (sessionId === undefined) return showSnackbar(t('common:saveFailed'));
    dispatch(markIdentificationSaved(sessionId));
    void dispatch(linkCurrentPosition({ sessionId, shouldPrompt: false }));
  }

  if (savedSessionId === null) {
    return (
      <Button
        testID="save-identification"
        icon={Bookmark}
        label={t('save')}
        isBusy={isLoading}
        onPress={saveIdentification}
      />
    );
  }
  // The confirmation takes the position of the save button, so a double tap clears nothing.
  return (
    <>
      <Button testID="next-mushroom" label={t('nextMushroom')} onPress={restartQuestions} />
      <Row>
        <Button
          testID="open-saved-identification"
          variant="plain"
          isCompact
          icon={Check}
          label={t('saved')}
          onPress={() => navigation.navigate('SavedIdentification', { sessionId: savedSessionId })}
          style={{ flex: 1 }}
        />
        <PositionConsent sessionId={savedSessionId} />
      </Row>
    </>
  );
}
