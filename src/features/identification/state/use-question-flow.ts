import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useAppDispatch, useCatalog } from '@/shared/store';

import { FIRST_CRITERION_ID, getApplicableAnswers, isOutOfScope, planNextQuestion } from '../model';
import { useTraitIndexing } from './use-trait-indexing';
import { answerCriterion, openCriterion, selectIdentification } from './identification-slice';

/** The question on screen and the moves from it. `criterion` is undefined when none is left. */
export function useQuestionFlow({ onOutOfScope }: { onOutOfScope: () => void }) {
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const { answers, openedCriterionId } = useSelector(selectIdentification);
  const plan = useMemo(() => planNextQuestion(catalog, answers), [catalog, answers]);

  useTraitIndexing();

  const shownCriterionId = isOutOfScope(catalog, answers) ? FIRST_CRITERION_ID : openedCriterionId;
  const openedCriterion = shownCriterionId ? catalog.findCriterion(shownCriterionId) : undefined;
  const criterion = openedCriterion ?? plan.nextCriterion;

  const answeredIds = Object.keys(getApplicableAnswers(catalog, answers));
  const answeredIndex = criterion ? answeredIds.indexOf(criterion.id) : -1;
  const questionIndex = answeredIndex >= 0 ? answeredIndex : answeredIds.length;
  const previousCriterionId = answeredIds[questionIndex - 1];

  function submitAnswer(answerId: string) {
    if (!criterion) return;
    dispatch(answerCriterion({ criterionId: criterion.id, answerId }));
    if (isOutOfScope(catalog, { ...answers, [criterion.id]: answerId })) onOutOfScope();
  }

  return {
    plan,
    criterion,
    questionNumber: questionIndex + 1,
    selectedAnswerId: criterion && answers[criterion.id],
    submitAnswer,
    openPreviousQuestion:
      previousCriterionId === undefined
        ? undefined
        : () => void dispatch(openCriterion(previousCriterionId))
  };
}
