import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, sizes, spacing } from '@/shared/theme';

import { useIsNarrowLayout } from './use-is-narrow-layout';

/** In a narrow layout, a footer taller than this share of the window scrolls with the content. */
const MAX_FIXED_FOOTER_RATIO = 1 / 3;

/** Height that the home bar and, on a tab screen, the floating tab bar cover at the bottom. */
export function useBottomClearance(): number {
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const homeBarClearance = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return isTabScreen
    ? homeBarClearance + sizes.tabBarHeight + sizes.tabBarRise + spacing.sm
    : homeBarClearance;
}

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays visible under the content, above the keyboard and the tab bar, if it leaves room. */
  footer?: ReactNode;
  /** False for a screen with its own list, which then applies padding and `useBottomClearance`. */
  isScrollable?: boolean;
  /** Scrolls back to the top when it changes. */
  scrollKey?: string;
  testID?: string;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollKey,
  testID,
  children
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const maxFixedFooterHeight = useWindowDimensions().height * MAX_FIXED_FOOTER_RATIO;
  const canFooterScroll = useIsNarrowLayout() && isScrollable;
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterInline = canFooterScroll && footerHeight > maxFixedFooterHeight;
  const paddingBottom = footer ? spacing.lg : spacing.lg + bottomClearance;

  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (scrollKey !== undefined) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  const footerView = footer && (
    <View
      style={[styles.footer, isFooterInline && styles.inline, { paddingBottom: bottomClearance }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report a height of 0.
        if (canFooterScroll && layout.height > 0) setFooterHeight(layout.height);
      }}
    >
      {footer}
    </View>
  );
  return (
    <KeyboardAvoidingView testID={testID} behavior="padding" style={styles.screen}>
      <View style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
            {isFooterInline && footerView}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {!isFooterInline && footerView}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border
  },
  // Cancels the content's padding, so that the footer has the same height in both positions.
  inline: { marginTop: 'auto', marginHorizontal: -spacing.lg, marginBottom: -spacing.lg }
}));
