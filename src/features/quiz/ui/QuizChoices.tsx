import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';

import { SpeciesNames } from '@/entities/species';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch, useCatalog } from '@/shared/store';
import { createStylesHook, radii, sizes, spacing } from '@/shared/theme';
import { Card, Column, Icon } from '@/shared/ui';

import type { QuizQuestion } from '../model';
import { chooseSpecies } from '../state/quiz-slice';

export function QuizChoices({ question }: { question: QuizQuestion }) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const { item, choiceIds, chosenSpeciesId } = question;
  const isAnswered = chosenSpeciesId !== undefined;

  function submitChoice(speciesId: string) {
    dispatch(chooseSpecies(speciesId));
    const { Success, Error } = NotificationFeedbackType;
    void notificationAsync(speciesId === item.correctSpeciesId ? Success : Error);
  }

  return (
    <Column gap="sm">
      {choiceIds.map((speciesId) => {
        const isCorrect = isAnswered && speciesId === item.correctSpeciesId;
        const isWrong = speciesId === chosenSpeciesId && !isCorrect;
        return (
          <Card
            key={speciesId}
            testID={`choice-${speciesId}`}
            isFlush
            onPress={isAnswered ? undefined : () => submitChoice(speciesId)}
            style={[styles.choice, isCorrect && styles.correct, isWrong && styles.wrong]}
          >
            <Column isFlexible>
              <SpeciesNames species={catalog.getSpecies(speciesId)} variant="bodyStrong" />
            </Column>
            {(isCorrect || isWrong) && (
              <View accessible role="img" aria-label={t(isCorrect ? 'rightAnswer' : 'wrongAnswer')}>
                <Icon
                  glyph={isCorrect ? CircleCheck : CircleX}
                  size={24}
                  color={isCorrect ? 'edible' : 'danger'}
                />
              </View>
            )}
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  choice: {
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.control
  },
  correct: { backgroundColor: colors.edibleFill, borderColor: colors.edible },
  wrong: { backgroundColor: colors.dangerFill, borderColor: colors.danger }
}));
