import { useListQuizResultsQuery } from '@/entities/quiz-result';
import { LevelCard, PASSING_SCORE, QUIZ_LEVELS, ROUND_LENGTH } from '@/features/quiz';
import { useTranslation } from '@/shared/i18n';
import { AppText, Column, ErrorState, LoadingState, Screen, TabHeader } from '@/shared/ui';

export function QuizHomeScreen() {
  const { t } = useTranslation(['quiz', 'common']);
  const { data: results, isError, refetch } = useListQuizResultsQuery();
  return (
    <Screen testID="quiz-home-screen" header={<TabHeader title={t('common:tabs.Quiz')} />}>
      <AppText color="textSecondary">
        {t('introduction', { score: PASSING_SCORE, total: ROUND_LENGTH })}
      </AppText>
      {results && (
        <Column gap="md">
          {QUIZ_LEVELS.map((level) => (
            <LevelCard key={level} level={level} results={results} />
          ))}
        </Column>
      )}
      {!results && (isError ? <ErrorState onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}
