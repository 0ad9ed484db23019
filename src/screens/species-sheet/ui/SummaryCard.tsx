import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useTranslation } from '@/shared/i18n';
import { AppText, Card, Icon, Row, Section } from '@/shared/ui';

import type { SheetSectionProps } from './sheet-section-props';

export function SummaryCard({ species }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  const language = useLanguage();
  return (
    <Card>
      <Section title={t('summary')}>
        {species.summary[language].map((feature) => (
          <Row key={feature} style={styles.feature}>
            <View style={styles.checkMark}>
              <Icon glyph={Check} size={18} color="accent" />
            </View>
            <AppText style={styles.featureText}>{feature}</AppText>
          </Row>
        ))}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: { alignItems: 'flex-start' },
  checkMark: { paddingTop: 2 },
  featureText: { flex: 1 }
});
