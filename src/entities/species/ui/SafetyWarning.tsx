import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '@/shared/i18n';
import { createStylesHook, radii, spacing } from '@/shared/theme';
import { AppText, Column, Icon, Touchable, useIsNarrowLayout } from '@/shared/ui';

/** The warning on every result and sheet. It opens "Feeling unwell?". */
export function SafetyWarning() {
  const { t } = useTranslation('safety');
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      testID="safety-warning"
      onPress={() => navigation.navigate('FeelingUnwell')}
      style={styles.warning}
    >
      <Icon glyph={TriangleAlert} color="warning" />
      <Column isFlexible>
        <AppText variant="caption" color="warning">
          <AppText variant="captionStrong" color="warning">
            {t('warningTitle')}
          </AppText>{' '}
          {t('warningMessage')}{' '}
          <AppText variant="captionStrong" color="warning" style={styles.link}>
            {t('unwellTitle')}
          </AppText>
        </AppText>
      </Column>
      {!isNarrow && <Icon glyph={ChevronRight} size={18} color="warning" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningFill
  },
  link: { textDecorationLine: 'underline' }
}));
