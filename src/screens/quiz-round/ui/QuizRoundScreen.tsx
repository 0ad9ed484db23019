import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import {
  QuizChoices,
  QuizClue,
  QuizFeedback,
  RoundProgress,
  selectRound,
  showNextQuestion,
  useRoundSaving,
  type QuizRound
} from '@/features/quiz';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import {
  BackButton,
  Button,
  ConfirmationSheet,
  HeaderBar,
  Screen,
  useIsNarrowLayout
} from '@/shared/ui';

import { RoundSummary } from './RoundSummary';

export function QuizRoundScreen() {
  const round = useSelector(selectRound);
  return round && <Round key={round.id} round={round} />;
}

function Round({ round }: { round: QuizRound }) {
  const { t } = useTranslation('quiz');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // Under large text the feedback would fill the screen, so it scrolls and only the button is fixed.
  const isNarrow = useIsNarrowLayout();
  const { isComplete, hasSaveFailed, saveResult } = useRoundSaving(round);
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  usePreventRemove(!isComplete, ({ data }) => setLeaveAction(data.action));

  const question = round.questions[round.questionIndex];
  if (!question) {
    return <RoundSummary round={round} onRetrySave={hasSaveFailed ? saveResult : undefined} />;
  }

  const header = (
    <HeaderBar>
      <BackButton isModal />
      <RoundProgress round={round} />
    </HeaderBar>
  );
  const feedback = question.chosenSpeciesId !== undefined && (
    <QuizFeedback item={question.item} chosenSpeciesId={question.chosenSpeciesId} />
  );
  const footer = feedback && (
    <>
      {!isNarrow && feedback}
      <Button
        testID="next-quiz-question"
        label={t(isComplete ? 'showScore' : 'next')}
        onPress={() => dispatch(showNextQuestion())}
      />
    </>
  );
  return (
    <Screen testID="quiz-round-screen" scrollKey={question.item.id} header={header} footer={footer}>
      <QuizClue item={question.item} />
      <QuizChoices question={question} />
      {isNarrow && feedback}
      <ConfirmationSheet
        isOpen={leaveAction !== undefined}
        isDestructive
        title={t('leaveTitle')}
        message={t('leaveMessage')}
        confirmLabel={t('leave')}
        onConfirm={() => {
          setLeaveAction(undefined);
          if (leaveAction) navigation.dispatch(leaveAction);
        }}
        onCancel={() => setLeaveAction(undefined)}
      />
    </Screen>
  );
}
