import { useMemo } from 'react';
import { View } from 'react-native';

import { countSpeciesByMonth, listForestSpecies } from '@/entities/forest';
import { useCurrentMonth } from '@/entities/species';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { createStylesHook, spacing } from '@/shared/theme';
import { AppText, Card, Row } from '@/shared/ui';

const MAX_BAR_HEIGHT = 72;

export function SeasonChart() {
  const { t } = useTranslation(['forest', 'sheet']);
  const styles = useStyles();
  const catalog = useCatalog();
  const currentMonth = useCurrentMonth();
  const forestSpecies = useMemo(() => listForestSpecies(catalog), [catalog]);
  const counts = countSpeciesByMonth(forestSpecies);
  const maxCount = Math.max(1, ...counts);
  const monthNames = t('sheet:monthNames').split(' ');
  const label = counts.map((count, index) => `${monthNames[index]} ${count}`).join(', ');
  return (
    <Card>
      <Row accessible role="img" aria-label={label} gap="xs" style={styles.chart}>
        {counts.map((count, index) => (
          <View key={index} style={styles.month}>
            <AppText color="textSecondary" maxFontSizeMultiplier={1} style={styles.label}>
              {count}
            </AppText>
            <View
              style={[
                styles.bar,
                index + 1 === currentMonth && styles.currentBar,
                { height: 2 + (count / maxCount) * MAX_BAR_HEIGHT }
              ]}
            />
            <AppText variant="captionStrong" maxFontSizeMultiplier={1} style={styles.label}>
              {monthNames[index]?.charAt(0).toUpperCase()}
            </AppText>
          </View>
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('seasonsCaption', { count: forestSpecies.length })}
      </AppText>
      <AppText>{t('seasonsMessage')}</AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { alignItems: 'flex-end' },
  month: { flex: 1 },
  label: { fontSize: 10, lineHeight: 16, textAlign: 'center', marginHorizontal: -spacing.xs },
  bar: { borderRadius: spacing.xs, opacity: 0.55, backgroundColor: colors.accent },
  currentBar: { opacity: 1 }
}));
