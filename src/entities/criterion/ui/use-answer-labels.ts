import { useSelector } from 'react-redux';

import { selectSettings } from '@/entities/settings';
import type { Answer, Criterion } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';

/** Answer labels in the user's language and units. */
export function useAnswerLabels() {
  const language = useLanguage();
  const { units } = useSelector(selectSettings);

  function getAnswerLabel({ label, imperialLabel = label }: Answer): string {
    return (units === 'imperial' ? imperialLabel : label)[language];
  }

  /** Joins the labels of `answerIds`, skipping ids that this edition does not hold. */
  function formatAnswers(criterion: Criterion, answerIds: string[]): string {
    return answerIds
      .flatMap((answerId) => criterion.answers.filter((answer) => answer.id === answerId))
      .map(getAnswerLabel)
      .join(' / ');
  }

  return { getAnswerLabel, formatAnswers };
}
