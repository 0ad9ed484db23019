import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import {
  AnswerGrid,
  UNKNOWN_ANSWER_ID,
  useIdentificationActions,
  useQuestionFlow
} from '@/features/identification';
import type { Criterion } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import {
  AppText,
  Button,
  ButtonRow,
  Chip,
  Column,
  ContentState,
  Row,
  Screen,
  useAnnouncement,
  useIsNarrowLayout
} from '@/shared/ui';

import { useAndroidBack } from '../model/use-android-back';
import { ClosestSoFar } from './ClosestSoFar';
import { PlanNotice } from './PlanNotice';
import { QuestionsHeader } from './QuestionsHeader';

export function QuestionsScreen() {
  const { t } = useTranslation('identify');
  const navigation = useNavigation();
  const showResults = () => navigation.navigate('Results');
  const { restartQuestions } = useIdentificationActions();
  const flow = useQuestionFlow({ onOutOfScope: showResults });
  const { plan, criterion } = flow;
  useAndroidBack(flow.openPreviousQuestion);
  // An answer replaces the question under the screen reader's focus, which does not move.
  const language = useLanguage();
  useAnnouncement(flow.questionNumber > 1 ? criterion?.question[language] : undefined);

  const footer = (
    <ButtonRow>
      {criterion && (
        <Button
          testID="dont-know"
          variant="outlined"
          label={t('dontKnow')}
          onPress={() => flow.submitAnswer(UNKNOWN_ANSWER_ID)}
        />
      )}
      <Button
        testID="show-results"
        variant={plan.clearCandidate || !criterion ? 'primary' : 'secondary'}
        icon={ArrowRight}
        label={t('results')}
        onPress={showResults}
      />
    </ButtonRow>
  );

  return (
    <Screen
      testID="questions-screen"
      scrollKey={criterion?.id}
      header={<QuestionsHeader flow={flow} />}
      footer={footer}
    >
      {criterion === plan.nextCriterion && <PlanNotice plan={plan} onShowResults={showResults} />}
      {criterion ? (
        <>
          <QuestionTitle criterion={criterion} />
          <AnswerGrid
            criterion={criterion}
            selectedAnswerId={flow.selectedAnswerId}
            onAnswer={flow.submitAnswer}
          />
        </>
      ) : (
        <ContentState
          picture={{ icon: ListChecks }}
          title={t('finishedTitle')}
          message={t('finishedMessage')}
        />
      )}
      {flow.questionNumber > 1 && <ClosestSoFar plan={plan} onPress={showResults} />}
      <Row isWrapping>
        <Chip
          testID="all-criteria"
          icon={ListChecks}
          label={t('allCriteria')}
          onPress={() => navigation.navigate('AllCriteria')}
        />
        {(flow.questionNumber > 1 || flow.selectedAnswerId !== undefined) && (
          <Chip testID="restart" icon={RotateCcw} label={t('restart')} onPress={restartQuestions} />
        )}
      </Row>
    </Screen>
  );
}

function QuestionTitle({ criterion }: { criterion: Criterion }) {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <Column gap="xs">
      <Row isWrapping>
        <AppText
          role="heading"
          variant="title"
          style={{ flex: 1, minWidth: isNarrow ? '100%' : 160 }}
        >
          {criterion.question[language]}
        </AppText>
        <Chip
          testID="open-help"
          icon={CircleQuestionMark}
          label={t('help')}
          onPress={() => navigation.navigate('Help', { criterionId: criterion.id })}
        />
      </Row>
      <AppText color="textSecondary">{criterion.instruction[language]}</AppText>
    </Column>
  );
}
