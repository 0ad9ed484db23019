import { StyleSheet } from 'react-native';

import { useAnswerLabels } from '@/entities/criterion';
import { UNKNOWN_ANSWER_ID, type Answers } from '@/features/identification';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, ListCard, Row, Section } from '@/shared/ui';

export function SessionAnswers({ answers }: { answers: Answers }) {
  const { t } = useTranslation('records');
  const language = useLanguage();
  const { criteria } = useCatalog();
  const { formatAnswers } = useAnswerLabels();

  const rows = criteria.flatMap((criterion) => {
    const answerId = answers[criterion.id];
    if (answerId === undefined) return [];
    const label =
      answerId === UNKNOWN_ANSWER_ID
        ? t('sessions.unknownAnswer')
        : formatAnswers(criterion, [answerId]);
    return label === '' ? [] : [{ criterion, label }];
  });
  const omittedCount = Object.keys(answers).length - rows.length;

  return (
    <Section title={t('sessions.answers')}>
      <ListCard>
        {rows.map(({ criterion, label }) => (
          <Row key={criterion.id} isWrapping style={styles.row}>
            <AppText color="textSecondary" style={styles.text}>
              {criterion.label[language]}
            </AppText>
            <AppText variant="bodyStrong" style={styles.text}>
              {label}
            </AppText>
          </Row>
        ))}
      </ListCard>
      {omittedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('sessions.otherEditionAnswers', { count: omittedCount })}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  text: { flexShrink: 1 }
});
