import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useAnswerLabels } from '@/entities/criterion';
import {
  answerCriterion,
  AnswerGrid,
  getApplicableCriteria,
  selectIdentification,
  UNKNOWN_ANSWER_ID
} from '@/features/identification';
import type { Criterion } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useAppDispatch, useCatalog } from '@/shared/store';
import { AppText, BottomSheet, Button, ListCard, ListRow, Screen, StackHeader } from '@/shared/ui';

/** The expert's view: every applicable criterion, answered in a sheet without leaving the list. */
export function AllCriteriaScreen() {
  const { t } = useTranslation('identify');
  const catalog = useCatalog();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { answers } = useSelector(selectIdentification);
  const [openedCriterion, setOpenedCriterion] = useState<Criterion>();

  function submitAnswer(criterionId: string, answerId: string) {
    dispatch(answerCriterion({ criterionId, answerId }));
    setOpenedCriterion(undefined);
  }

  return (
    <Screen
      testID="all-criteria-screen"
      header={<StackHeader title={t('allCriteria')} />}
      footer={
        <Button
          testID="criteria-results"
          label={t('seeResults')}
          onPress={() => navigation.navigate('Results', undefined, { pop: true })}
        />
      }
    >
      <AppText color="textSecondary">{t('allCriteriaIntro')}</AppText>
      <ListCard>
        {getApplicableCriteria(catalog, answers).map((criterion) => (
          <CriterionRow
            key={criterion.id}
            criterion={criterion}
            answerId={answers[criterion.id]}
            onPress={() => setOpenedCriterion(criterion)}
          />
        ))}
      </ListCard>
      {openedCriterion && (
        <BottomSheet
          isOpen
          title={openedCriterion.question[language]}
          onClose={() => setOpenedCriterion(undefined)}
        >
          <AppText color="textSecondary">{openedCriterion.instruction[language]}</AppText>
          <AnswerGrid
            criterion={openedCriterion}
            selectedAnswerId={answers[openedCriterion.id]}
            onAnswer={(answerId) => submitAnswer(openedCriterion.id, answerId)}
          />
          <Button
            variant="outlined"
            label={t('dontKnow')}
            onPress={() => submitAnswer(openedCriterion.id, UNKNOWN_ANSWER_ID)}
          />
        </BottomSheet>
      )}
    </Screen>
  );
}

interface CriterionRowProps {
  criterion: Criterion;
  answerId?: string;
  onPress: () => void;
}

function CriterionRow({ criterion, answerId, onPress }: CriterionRowProps) {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const { formatAnswers } = useAnswerLabels();

  function getStatus() {
    if (answerId === undefined) return { icon: Circle, subtitle: t('notAnswered') };
    if (answerId === UNKNOWN_ANSWER_ID)
      return { icon: CircleQuestionMark, subtitle: t('dontKnow') };
    return { icon: CircleCheck, subtitle: formatAnswers(criterion, [answerId]) };
  }

  return (
    <ListRow
      testID={`criterion-${criterion.id}`}
      title={criterion.label[language]}
      onPress={onPress}
      {...getStatus()}
    />
  );
}
