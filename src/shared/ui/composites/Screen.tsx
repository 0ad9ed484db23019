import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, sizes, spacing } from '@/shared/theme';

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
  /** Stays visible under the content, above the keyboard and the tab bar. */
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
  const paddingBottom = spacing.lg + (footer ? 0 : bottomClearance);
  return (
    <KeyboardAvoidingView testID={testID} behavior="padding" style={styles.screen}>
      <View style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            key={scrollKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View>
        )}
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
  }
}));
