import { SafetyWarning } from '@/entities/species';
import { AppIntroduction } from '@/features/app-introduction';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { AppText, Card, Screen, Section, StackHeader } from '@/shared/ui';

export function AboutScreen() {
  const { t } = useTranslation('about');
  const references = new Set(useCatalog().species.flatMap((species) => species.references));
  return (
    <Screen testID="about-screen" header={<StackHeader title={t('title')} />}>
      <AppIntroduction />
      <Section title={t('sources')}>
        <Card>
          {[...references].sort().map((reference) => (
            <AppText key={reference} variant="caption">
              {reference}
            </AppText>
          ))}
        </Card>
      </Section>
      <Section title={t('credits')}>
        <AppText variant="caption" color="textSecondary">
          {t('creditsMessage')}
        </AppText>
      </Section>
      <SafetyWarning />
    </Screen>
  );
}
