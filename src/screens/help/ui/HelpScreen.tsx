import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { AnswerPicture, useAnswerLabels } from '@/entities/criterion';
import type { Answer } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, Card, Column, Notice, Screen, Section, StackHeader } from '@/shared/ui';

export function HelpScreen({ route }: ScreenProps<'Help'>) {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const criterion = useCatalog().getCriterion(route.params.criterionId);
  return (
    <Screen testID="help-screen" header={<StackHeader isModal title={t('help')} />}>
      <Column gap="md">
        <AppText role="heading" variant="title">
          {criterion.question[language]}
        </AppText>
        {criterion.helpText[language].split('\n\n').map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Column>
      {criterion.difficulty === 'hard' && (
        <Notice tone="brand" icon={Lightbulb} title={t('easyToMistake')} />
      )}
      <Section title={t('whatToLookFor')}>
        {criterion.answers.map((answer) => (
          <AnswerExample key={answer.id} answer={answer} />
        ))}
      </Section>
    </Screen>
  );
}

function AnswerExample({ answer }: { answer: Answer }) {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const { getAnswerLabel } = useAnswerLabels();
  return (
    <Card isFlush>
      <AnswerPicture answer={answer} />
      <Column gap="xs" style={{ padding: spacing.lg }}>
        <AppText role="heading" variant="heading">
          {getAnswerLabel(answer)}
        </AppText>
        <AppText>{answer.helpText[language]}</AppText>
        {answer.exampleSciName !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {t('exampleIllustration')}{' '}
            <AppText variant="captionItalic" color="textSecondary">
              {answer.exampleSciName}
            </AppText>
          </AppText>
        )}
      </Column>
    </Card>
  );
}
