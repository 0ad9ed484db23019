import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { FOREST } from '@/entities/forest';
import { SafetyWarning } from '@/entities/species';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { radii } from '@/shared/theme';
import {
  AppText,
  Card,
  Column,
  Icon,
  Row,
  Screen,
  Section,
  StackHeader,
  useIsNarrowLayout
} from '@/shared/ui';

import { SeasonChart } from './SeasonChart';
import { StandCard } from './StandCard';

const { statistics, legend } = FOREST;
const FIGURES = [
  { name: 'hectares', value: statistics.woodedHectares },
  { name: 'paths', value: statistics.pathKilometers },
  { name: 'junctions', value: statistics.junctionCount }
] as const;

export function ForestGuideScreen() {
  const { t } = useTranslation('forest');
  const isNarrowLayout = useIsNarrowLayout();
  const { formatNumber } = useFormatters();
  return (
    <Screen testID="forest-guide-screen" header={<StackHeader title={t('title')} />}>
      <Card>
        <AppText role="heading" variant="title">
          {t('name')}
        </AppText>
        <AppText>{t('intro')}</AppText>
        <View style={styles.shareBar}>
          {statistics.treeGroups.map(({ treeGroup, share }) => (
            <View
              key={treeGroup}
              style={{ flex: share, backgroundColor: legend.treeGroups[treeGroup] }}
            />
          ))}
        </View>
        <Row isWrapping={isNarrowLayout} style={styles.figures}>
          {FIGURES.map(({ name, value }) => (
            <Column key={name} isFlexible={!isNarrowLayout}>
              <AppText variant="title" color="accent">
                {formatNumber(value)}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`figures.${name}`)}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
      <Section title={t('seasonsTitle')}>
        <SeasonChart />
      </Section>
      <Section title={t('standsTitle')}>
        <AppText color="textSecondary">{t('standsIntro')}</AppText>
        <SafetyWarning />
        {statistics.treeGroups.map((stand) => (
          <StandCard key={stand.treeGroup} stand={stand} />
        ))}
      </Section>
      <Section title={t('etiquetteTitle')}>
        <Card>
          {t('etiquette')
            .split('\n')
            .map((advice) => (
              <Row key={advice} style={styles.advice}>
                <Icon glyph={Check} color="accent" />
                <Column isFlexible>
                  <AppText>{advice}</AppText>
                </Column>
              </Row>
            ))}
        </Card>
      </Section>
      <Section title={t('rulesTitle')}>
        <Card testID="forest-rules">
          {t('rules')
            .split('\n')
            .map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
        </Card>
      </Section>
      <AppText variant="caption" color="textSecondary">
        {t('sources')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shareBar: { height: 14, flexDirection: 'row', borderRadius: radii.full, overflow: 'hidden' },
  figures: { alignItems: 'flex-start' },
  advice: { alignItems: 'flex-start' }
});
