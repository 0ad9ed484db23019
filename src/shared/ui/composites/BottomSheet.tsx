import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/shared/i18n';
import { createStylesHook, radii, sizes, spacing } from '@/shared/theme';

import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { ModalLayer } from './modals';

interface BottomSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button. Omit it to forbid closing. */
  onClose?: () => void;
  testID?: string;
}

export function BottomSheet({ isOpen, title, onClose, testID, children }: BottomSheetProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <ModalLayer isOpen={isOpen} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardFrame}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View testID={testID} role="dialog" aria-label={title} style={styles.sheet}>
          <Row style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {onClose && (
              <IconButton testID="close-sheet" icon={X} label={t('close')} onPress={onClose} />
            )}
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The frame fills the window because KeyboardAvoidingView measures itself against its parent.
  keyboardFrame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '88%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg }
}));
