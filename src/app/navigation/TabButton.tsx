import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import type { TabRoutes } from '@/shared/navigation';
import { createStylesHook, sizes, spacing } from '@/shared/theme';
import { AppText, Icon, MushroomGlyph, Touchable, type IconGlyph } from '@/shared/ui';

const TAB_ICONS: Record<keyof TabRoutes, IconGlyph> = {
  Encyclopedia: BookOpen,
  Quiz: GraduationCap,
  Identify: MushroomGlyph,
  Navigate: Compass,
  MyData: NotebookPen
};

export const CENTER_BUTTON_SIZE = 56;

interface TabButtonProps {
  routeKey: string;
  name: keyof TabRoutes;
  isSelected: boolean;
  isNarrow: boolean;
  navigation: BottomTabBarProps['navigation'];
}

export const TabButton = memo(function TabButton(props: TabButtonProps) {
  const { routeKey, name, isSelected, isNarrow, navigation } = props;
  const { t } = useTranslation('common');
  const styles = useStyles();

  function selectTab() {
    // Lists listen to this event to scroll back to their top.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touchable
      testID={`tab-${name}`}
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
      style={[styles.tab, name === 'Identify' && styles.centerTab]}
    >
      {name === 'Identify' ? (
        <View style={styles.centerButton}>
          <Icon glyph={TAB_ICONS[name]} size={28} color="onAccent" />
        </View>
      ) : (
        <Icon glyph={TAB_ICONS[name]} size={24} color={isSelected ? 'accent' : 'textSecondary'} />
      )}
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        // Five labels share one row; as in the system tab bars, they keep their size.
        maxFontSizeMultiplier={1}
        style={isNarrow ? styles.narrowLabel : styles.label}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  tab: {
    flex: 1,
    height: sizes.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.sm
  },
  centerTab: { height: '100%', justifyContent: 'space-between' },
  centerButton: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    borderRadius: CENTER_BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent
  },
  label: { width: 90, textAlign: 'center', fontSize: 11, lineHeight: 14, pointerEvents: 'none' },
  narrowLabel: {
    width: 90,
    textAlign: 'center',
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: -0.2,
    pointerEvents: 'none'
  }
}));
