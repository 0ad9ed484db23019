import { useCallback, useEffect } from 'react';

import { useAddQuizResultMutation } from '@/entities/quiz-result';

import { summarizeQuestions } from '../model';
import type { QuizRound } from './quiz-slice';

/** Saves the result as soon as the last question is answered. */
export function useRoundSaving({ id, level, questions }: QuizRound) {
  const [addQuizResult, { isError }] = useAddQuizResultMutation();
  const isComplete = questions.every(({ chosenSpeciesId }) => chosenSpeciesId !== undefined);
  const saveResult = useCallback(
    () => void addQuizResult({ id, level, ...summarizeQuestions(questions) }),
    [addQuizResult, id, level, questions]
  );

  useEffect(() => {
    if (isComplete) saveResult();
  }, [isComplete, saveResult]);

  return { isComplete, hasSaveFailed: isError, saveResult };
}
