import { useAnswerLabels } from '@/entities/criterion';
import { getDisplayName } from '@/entities/species';
import type { QuizItem } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { AppText, Column, useAnnouncement } from '@/shared/ui';

import { findExcludingCriterion, isDangerousConfusion } from '../model';

interface QuizFeedbackProps {
  item: QuizItem;
  chosenSpeciesId: string;
}

/** After a wrong choice, what separates the two species; after a right one, a feature to keep. */
export function QuizFeedback({ item, chosenSpeciesId }: QuizFeedbackProps) {
  const { t } = useTranslation('quiz');
  const catalog = useCatalog();
  const language = useLanguage();
  const { formatAnswers } = useAnswerLabels();
  const correct = catalog.getSpecies(item.correctSpeciesId);
  const chosen = catalog.getSpecies(chosenSpeciesId);
  // `generateQuizItems` keeps only the distractors that have one.
  const criterion = findExcludingCriterion(catalog, item, chosenSpeciesId);

  const title = criterion
    ? t(isDangerousConfusion(correct, chosen) ? 'dangerousMistake' : 'wrong', {
        criterion: criterion.label[language].toLowerCase()
      })
    : t('right');
  const details = criterion
    ? [correct, chosen].map((species) =>
        t('labelledValue', {
          label: getDisplayName(species, language),
          value: formatAnswers(criterion, catalog.getTraitValues(species.id, criterion.id))
        })
      )
    : correct.summary[language].slice(0, 1);
  useAnnouncement([title, ...details].join('\n'));

  return (
    <Column testID="quiz-feedback" role="alert">
      <AppText variant="bodyStrong" color={criterion ? 'danger' : 'edible'}>
        {title}
      </AppText>
      {details.map((detail) => (
        <AppText key={detail} variant="caption">
          {detail}
        </AppText>
      ))}
    </Column>
  );
}
