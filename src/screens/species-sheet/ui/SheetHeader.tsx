import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FavouriteButton } from '@/entities/favourite';
import { getDisplayName } from '@/entities/species';
import type { Species } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';
import { createStylesHook, sizes, spacing } from '@/shared/theme';
import { AppText, BackButton } from '@/shared/ui';

/** Scroll offsets, in dp, between which the title bar fades in over the carousel. */
const FADE_OFFSETS = [200, 260];

interface SheetHeaderProps {
  species: Species;
  scrollOffset: SharedValue<number>;
}

export function SheetHeader({ species, scrollOffset }: SheetHeaderProps) {
  const styles = useStyles();
  const language = useLanguage();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp')
  }));
  return (
    <View style={styles.header}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.titleBar, fadeStyle]}>
        <AppText variant="heading" isCentered numberOfLines={1}>
          {getDisplayName(species, language)}
        </AppText>
      </Animated.View>
      <BackButton fill="surface" />
      <FavouriteButton speciesId={species.id} fill="surface" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none'
  },
  titleBar: {
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none'
  }
}));
