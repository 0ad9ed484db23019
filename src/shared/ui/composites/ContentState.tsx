import { Image } from 'expo-image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { createStylesHook, radii, spacing, useColors } from '@/shared/theme';

import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { Icon, type IconGlyph } from '../primitives/Icon';

interface ContentStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** A bundled illustration, or an icon. */
  picture: number | { icon: IconGlyph };
  testID?: string;
}

/** Fills a screen or list that has nothing else to show; `children` are its actions. */
export function ContentState({ title, message, picture, testID, children }: ContentStateProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.container}>
      {typeof picture === 'object' && 'icon' in picture ? (
        <View style={styles.iconCircle}>
          <Icon glyph={picture.icon} size={40} color="accent" />
        </View>
      ) : (
        <View aria-hidden style={styles.illustrationCircle}>
          <Image source={picture} alt="" contentFit="contain" style={styles.illustration} />
        </View>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('loading')} />
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => void }) {
  const { t } = useTranslation('common');
  return (
    <ContentState
      testID="error-state"
      picture={{ icon: TriangleAlert }}
      title={t('errorTitle')}
      message={message ?? t('readFailed')}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </ContentState>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg
  },
  iconCircle: {
    padding: spacing.xl,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.brand
  },
  illustrationCircle: {
    width: 208,
    height: 208,
    padding: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.illustrationBackground
  },
  illustration: { flex: 1 },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md }
}));
