import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import SearchX from 'lucide-react-native/icons/search-x';
import Skull from 'lucide-react-native/icons/skull';
import { useSelector } from 'react-redux';

import { useAnswerLabels } from '@/entities/criterion';
import type { Criterion } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { Button, Notice } from '@/shared/ui';

import { FIRST_CRITERION_ID, type Results } from '../model';
import { selectIdentification } from '../state/identification-slice';
import { useIdentificationActions } from '../state/use-identification-actions';
import { LeaderStrip } from './LeaderStrip';

export function UndersideWarning() {
  const { t } = useTranslation('identify');
  return (
    <Notice tone="danger" icon={Skull} title={t('undersideTitle')} message={t('undersideMessage')}>
      <CheckButton criterion={useCatalog().getCriterion(FIRST_CRITERION_ID)} />
    </Notice>
  );
}

/** Opens a ranking that has no sole top candidate. */
export function VerdictNotice({ results }: { results: Results }) {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const navigation = useNavigation();
  const { verdict, leaderCount, tieBreakCriterion } = results;

  if (verdict === 'noAnswers') {
    return (
      <Notice
        tone="neutral"
        icon={CircleQuestionMark}
        title={t('noAnswersTitle')}
        message={t('noAnswersMessage')}
      />
    );
  }
  if (verdict === 'noGoodMatch') {
    return (
      <Notice
        tone="danger"
        icon={SearchX}
        title={t('noGoodMatchTitle')}
        message={t('noGoodMatchMessage')}
      >
        <Button
          isCompact
          label={t('reviewAnswers')}
          onPress={() => navigation.navigate('AllCriteria')}
        />
      </Notice>
    );
  }
  const message = tieBreakCriterion
    ? t('tieMessage', { question: tieBreakCriterion.question[language] })
    : t('tieWithoutQuestion');
  return (
    <Notice
      tone="brand"
      icon={Scale}
      title={t('tieTitle', { count: leaderCount })}
      message={message}
    >
      <LeaderStrip results={results} />
      {tieBreakCriterion && <CheckButton criterion={tieBreakCriterion} />}
    </Notice>
  );
}

export function ContradictionNotice({ criterion }: { criterion: Criterion }) {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const { formatAnswers } = useAnswerLabels();
  const { answers } = useSelector(selectIdentification);
  const message = t('contradictionMessage', {
    criterion: criterion.label[language],
    answer: formatAnswers(criterion, [answers[criterion.id] ?? ''])
  });
  return (
    <Notice tone="brand" icon={Eye} title={t('contradictionTitle')} message={message}>
      <CheckButton criterion={criterion} />
    </Notice>
  );
}

function CheckButton({ criterion }: { criterion: Criterion }) {
  const language = useLanguage();
  const { openQuestion } = useIdentificationActions();
  return (
    <Button
      testID={`check-criterion-${criterion.id}`}
      isCompact
      label={criterion.checkLabel[language]}
      onPress={() => openQuestion(criterion.id)}
    />
  );
}
