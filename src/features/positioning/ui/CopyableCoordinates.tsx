import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';

import { formatSignedCoordinates, type Coordinates } from '@/shared/geo';
import { useTranslation } from '@/shared/i18n';
import { sizes, spacing } from '@/shared/theme';
import { AppText, Icon, Touchable, useSnackbar } from '@/shared/ui';

import { useCoordinateFormatter } from './use-coordinate-formatter';

interface CopyableCoordinatesProps {
  coordinates: Coordinates;
  /** One axis a line, to be read aloud. */
  isLarge?: boolean;
}

export function CopyableCoordinates({ coordinates, isLarge }: CopyableCoordinatesProps) {
  const { t } = useTranslation('navigate');
  const showSnackbar = useSnackbar();
  const text = useCoordinateFormatter()(coordinates);

  async function copyCoordinates() {
    const isCopied = await setStringAsync(formatSignedCoordinates(coordinates)).catch(() => false);
    showSnackbar(t(isCopied ? 'gps.copied' : 'gps.copyFailed'));
  }

  return (
    <Touchable
      testID="copy-coordinates"
      accessibilityHint={t('gps.copy')}
      onPress={copyCoordinates}
      style={styles.control}
    >
      <AppText
        variant={isLarge ? 'display' : 'body'}
        color={isLarge ? 'textPrimary' : 'textSecondary'}
        // At 34 dp one axis already fills the width of a 320 dp screen.
        maxFontSizeMultiplier={isLarge ? 1 : 2}
        style={[styles.text, isLarge && styles.largeText]}
      >
        {isLarge ? text.replace(' · ', '\n') : text}
      </AppText>
      <Icon glyph={Copy} size={isLarge ? 20 : 16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm
  },
  text: { flexShrink: 1 },
  largeText: { flexGrow: 1, fontSize: 34, lineHeight: 44 }
});
