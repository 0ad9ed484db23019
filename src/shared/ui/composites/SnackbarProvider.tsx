import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, sizes, spacing } from '@/shared/theme';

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

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<{ id: number; text: string; action?: SnackbarAction }>();
  const showSnackbar = useCallback<ShowSnackbar>(
    (text, action) => setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action })),
    []
  );
  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && (
        <Snackbar
          key={message.id}
          visible
          duration={DURATION_MS}
          action={message.action}
          onDismiss={() => setMessage((current) => (current === message ? undefined : current))}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: sizes.tabBarHeight + sizes.tabBarRise + spacing.md },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.control }
});
