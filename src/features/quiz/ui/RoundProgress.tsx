import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { radii, spacing, useColors } from '@/shared/theme';
import { AppText, Row } from '@/shared/ui';

import { isAnsweredCorrectly, type QuizQuestion } from '../model';
import type { QuizRound } from '../state/quiz-slice';

export function RoundProgress({ round: { questions, questionIndex } }: { round: QuizRound }) {
  const { t } = useTranslation('quiz');
  const colors = useColors();
  const counts = { number: questionIndex + 1, total: questions.length };

  // A miss is hollow as well as red, so that colour is not the only signal.
  function getSegmentStyle(question: QuizQuestion) {
    if (question.chosenSpeciesId === undefined) return { backgroundColor: colors.border };
    if (isAnsweredCorrectly(question)) return { backgroundColor: colors.edible };
    return { borderWidth: 2, borderColor: colors.danger };
  }

  return (
    <Row isFlexible accessible role="group" aria-label={t('progress', counts)}>
      <Row isFlexible gap="xs" style={styles.segments}>
        {questions.map((question) => (
          <View key={question.item.id} style={[styles.segment, getSegmentStyle(question)]} />
        ))}
      </Row>
      <AppText variant="captionStrong" color="textSecondary">
        {counts.number} / {counts.total}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radii.full }
});
