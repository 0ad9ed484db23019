import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  getResults,
  SaveIdentificationButton,
  selectIdentification,
  useIdentificationActions
} from '@/features/identification';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { IconButton, Screen, StackHeader } from '@/shared/ui';

import { OutOfScope } from './OutOfScope';
import { RankedResults } from './RankedResults';
import { UnrankedList } from './UnrankedList';

export function ResultsScreen() {
  const { t } = useTranslation('identify');
  const catalog = useCatalog();
  const { answers } = useSelector(selectIdentification);
  const { restartQuestions } = useIdentificationActions();
  const results = useMemo(() => getResults(catalog, answers), [catalog, answers]);

  const restartButton = (
    <IconButton
      testID="restart-from-results"
      icon={RotateCcw}
      label={t('restart')}
      onPress={restartQuestions}
    />
  );
  const screenProps = {
    testID: 'results-screen',
    header: <StackHeader title={t('results')} actions={restartButton} />
  };

  switch (results.verdict) {
    case 'outOfScope':
      return (
        <Screen {...screenProps}>
          <OutOfScope />
        </Screen>
      );
    case 'noAnswers':
      return (
        <Screen {...screenProps} isScrollable={false}>
          <UnrankedList results={results} />
        </Screen>
      );
    default:
      return (
        <Screen
          {...screenProps}
          footer={<SaveIdentificationButton candidates={results.candidates} />}
        >
          <RankedResults results={results} />
        </Screen>
      );
  }
}
