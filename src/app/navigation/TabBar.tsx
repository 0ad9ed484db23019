import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TabRoutes } from '@/shared/navigation';
import { sizes, spacing } from '@/shared/theme';

import { TabBarBackground, TabBarFade } from './TabBarBackground';
import { CENTER_BUTTON_SIZE, TabButton } from './TabButton';

const MAX_BAR_WIDTH = 480;
const NARROW_BAR_WIDTH = 350;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const barWidth = Math.min(useWindowDimensions().width - 2 * spacing.sm, MAX_BAR_WIDTH);

  const bottom = Math.max(insets.bottom, spacing.md);

  return (
    <>
      <TabBarFade height={bottom + sizes.tabBarHeight + sizes.tabBarRise} />
      <View role="tablist" style={[styles.bar, { width: barWidth, bottom }]}>
        <TabBarBackground width={barWidth} buttonSize={CENTER_BUTTON_SIZE} />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeKey={route.key}
            name={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            isNarrow={barWidth < NARROW_BAR_WIDTH}
            navigation={navigation}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: sizes.tabBarHeight + sizes.tabBarRise,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none'
  }
});
