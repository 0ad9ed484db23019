import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/shared/theme';

import { useOpenModalCount } from './open-modals';

const DURATION_MS = 6000;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

type ShowSnackbar = (text: string, action?: SnackbarAction) => void;

const SnackbarContext = createContext<ShowSnackbar>(() => {
  throw new Error('useSnackbar requires a SnackbarProvider ancestor');
});

export function useSnackbar(): ShowSnackbar {
  return use(SnackbarContext);
}

/** A message and its action share one row, which overflows 320 dp above this font scale. */
const MAX_ACTION_FONT_SCALE = 1.5;

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<{ id: number; text: string; action?: SnackbarAction }>();
  const showSnackbar = useCallback<ShowSnackbar>((text, action) => {
    setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action }));
    // Paper announces the text through a live region, which iOS does not have.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, []);
  const { top } = useSafeAreaInsets();

  // So that no button of a sheet is covered, opening one dismisses the message, and a message
  // shown while one is open appears at the top.
  const modalCount = useOpenModalCount();
  const [previousModalCount, setPreviousModalCount] = useState(modalCount);
  if (modalCount !== previousModalCount) {
    setPreviousModalCount(modalCount);
    if (modalCount > previousModalCount) setMessage(undefined);
  }

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={styles.aboveKeyboard}>
          {message && (
            <Snackbar
              key={message.id}
              visible
              duration={DURATION_MS}
              action={
                message.action && {
                  ...message.action,
                  maxFontSizeMultiplier: MAX_ACTION_FONT_SCALE
                }
              }
              maxFontSizeMultiplier={message.action ? MAX_ACTION_FONT_SCALE : 2}
              onDismiss={() => setMessage((current) => (current === message ? undefined : current))}
              wrapperStyle={modalCount > 0 ? { top } : styles.wrapper}
              style={styles.snackbar}
            >
              {message.text}
            </Snackbar>
          )}
        </View>
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  aboveKeyboard: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    pointerEvents: 'box-none'
  },
  wrapper: { bottom: sizes.tabBarHeight + sizes.tabBarRise + spacing.md },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.control }
});
