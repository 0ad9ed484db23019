import { View } from 'react-native';

import type { Criterion } from '@/shared/content';
import { createStylesHook, radii, spacing } from '@/shared/theme';
import { AppText, Row } from '@/shared/ui';

import { useAnswerLabels } from './use-answer-labels';

interface TraitValuesProps {
  criterion: Criterion;
  answerIds: string[];
}

/** The values of one trait, with a swatch before a colour. */
export function TraitValues({ criterion, answerIds }: TraitValuesProps) {
  const styles = useStyles();
  const { getAnswerLabel, formatAnswers } = useAnswerLabels();
  const answers = answerIds.flatMap((answerId) =>
    criterion.answers.filter((answer) => answer.id === answerId)
  );
  if (!answers.some((answer) => answer.swatchColor)) {
    return <AppText>{formatAnswers(criterion, answerIds)}</AppText>;
  }
  return (
    <View style={styles.values}>
      {answers.map((answer) => (
        <Row key={answer.id} style={styles.value}>
          {answer.swatchColor && (
            <View style={[styles.swatch, { backgroundColor: answer.swatchColor }]} />
          )}
          <AppText style={styles.label}>{getAnswerLabel(answer)}</AppText>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  value: { maxWidth: '100%' },
  label: { flexShrink: 1 },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.textSecondary
  }
}));
