import { useTranslation } from 'react-i18next';

import { useAnswerLabels } from '@/entities/criterion';
import { getDisplayName } from '@/entities/species';
import type { QuizItem, Species } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { AppText, Column } from '@/shared/ui';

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
  const criterion = findExcludingCriterion(catalog, item, chosenSpeciesId);

  if (!criterion) {
    return (
      <Column testID="quiz-feedback" role="alert">
        <AppText variant="bodyStrong" color="edible">
          {t('right')}
        </AppText>
        <AppText variant="caption">{correct.summary[language][0]}</AppText>
      </Column>
    );
  }

  const describeSpecies = (species: Species) =>
    t('labelledValue', {
      label: getDisplayName(species, language),
      value: formatAnswers(criterion, catalog.getTraitValues(species.id, criterion.id))
    });
  return (
    <Column testID="quiz-feedback" role="alert">
      <AppText variant="bodyStrong" color="danger">
        {t(isDangerousConfusion(correct, chosen) ? 'dangerousMistake' : 'wrong', {
          criterion: criterion.label[language].toLowerCase()
        })}
      </AppText>
      <AppText variant="caption">{describeSpecies(correct)}</AppText>
      <AppText variant="caption">{describeSpecies(chosen)}</AppText>
    </Column>
  );
}
