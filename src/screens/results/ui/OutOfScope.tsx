import SearchX from 'lucide-react-native/icons/search-x';
import Skull from 'lucide-react-native/icons/skull';

import { SafetyWarning } from '@/entities/species';
import { FIRST_CRITERION_ID, useIdentificationActions } from '@/features/identification';
import { useTranslation } from '@/shared/i18n';
import { Button, ButtonRow, ContentState, Notice } from '@/shared/ui';

export function OutOfScope() {
  const { t } = useTranslation('identify');
  const { openQuestion, restartQuestions } = useIdentificationActions();
  return (
    <>
      <Notice
        tone="danger"
        icon={Skull}
        title={t('outOfScopeWarningTitle')}
        message={t('outOfScopeWarningMessage')}
      />
      <ContentState
        testID="out-of-scope"
        picture={{ icon: SearchX }}
        title={t('outOfScopeTitle')}
        message={t('outOfScopeMessage')}
      />
      <SafetyWarning />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('changeAnswer')}
          onPress={() => openQuestion(FIRST_CRITERION_ID)}
        />
        <Button label={t('nextMushroom')} onPress={restartQuestions} />
      </ButtonRow>
    </>
  );
}
