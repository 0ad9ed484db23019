import { View } from 'react-native';

import { useCurrentMonth } from '@/entities/species';
import { useTranslation } from '@/shared/i18n';
import { createStylesHook, radii, spacing } from '@/shared/theme';
import { AppText, Card, Row, Section } from '@/shared/ui';

import type { SheetSectionProps } from './sheet-section-props';

export function SeasonSection({ species: { fruitingMonths } }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  const styles = useStyles();
  const currentMonth = useCurrentMonth();
  const monthNames = t('monthNames').split(' ');
  const months = fruitingMonths.map((month) => monthNames[month - 1]).join(', ');
  return (
    <Section title={t('season')}>
      <Card>
        <Row
          testID="season-chart"
          accessible
          role="img"
          aria-label={t('seasonMonths', { months })}
          gap="xs"
        >
          {monthNames.map((monthName, index) => (
            <View key={monthName} style={styles.month}>
              <View style={fruitingMonths.includes(index + 1) ? styles.fullBar : styles.emptyBar} />
              <View style={[styles.initial, index + 1 === currentMonth && styles.currentInitial]}>
                {/* Twelve labels share one row, so they keep their size. */}
                <AppText variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1}>
                  {monthName.charAt(0).toUpperCase()}
                </AppText>
              </View>
            </View>
          ))}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {t('seasonHint')}
        </AppText>
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  month: { flex: 1, alignSelf: 'flex-end', gap: spacing.xs },
  fullBar: { height: 36, borderRadius: 6, backgroundColor: colors.accent },
  emptyBar: { height: 6, borderRadius: 6, backgroundColor: colors.border },
  initial: { alignItems: 'center', paddingVertical: 2, borderRadius: radii.full },
  currentInitial: { backgroundColor: colors.brand }
}));
