import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { TabRoutes } from '@/shared/navigation';
import { createStylesHook, sizes, spacing } from '@/shared/theme';
import { AppText, Icon, MushroomGlyph, Touchable, type IconGlyph } from '@/shared/ui';

import { TabBarBackground, TabBarFade } from './TabBarBackground';

const TAB_ICONS: Record<keyof TabRoutes, IconGlyph> = {
  Encyclopedia: BookOpen,
  Quiz: GraduationCap,
  Identify: MushroomGlyph,
  Navigate: Compass,
  MyData: NotebookPen
};

const CENTER_BUTTON_SIZE = 56;
const MAX_BAR_WIDTH = 480;
const NARROW_BAR_WIDTH = 350;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const barWidth = Math.min(useWindowDimensions().width - 2 * spacing.sm, MAX_BAR_WIDTH);

  const bottom = Math.max(insets.bottom, spacing.md);

  return (
    <>
      <TabBarFade height={bottom + sizes.tabBarHeight + sizes.tabBarRise} />
      <View role="tablist" style={[styles.bar, { width: barWidth, bottom }]}>
        <TabBarBackground width={barWidth} buttonSize={CENTER_BUTTON_SIZE} />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const handlePress = () => {
            // Lists listen to this event to scroll back to their top.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={isSelected}
              onPress={handlePress}
              style={[styles.tab, name === 'Identify' && styles.centerTab]}
            >
              {name === 'Identify' ? (
                <View style={styles.centerButton}>
                  <Icon glyph={TAB_ICONS[name]} size={28} color="onAccent" />
                </View>
              ) : (
                <Icon
                  glyph={TAB_ICONS[name]}
                  size={24}
                  color={isSelected ? 'accent' : 'textSecondary'}
                />
              )}
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                // Five labels share one row; as in the system tab bars, they keep their size.
                maxFontSizeMultiplier={1}
                style={barWidth < NARROW_BAR_WIDTH ? styles.narrowLabel : styles.label}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: sizes.tabBarHeight + sizes.tabBarRise,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none'
  },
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
