import { useEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useTranslation } from '@/shared/i18n';

import { useModalRegistration, useOpenModalCount } from './open-modals';

/** Renders the modals of its descendants above `children`. */
export function ModalHost({ children }: PropsWithChildren) {
  const isCovered = useOpenModalCount() > 0;
  return (
    <Portal.Host>
      <CoverableView isCovered={isCovered}>{children}</CoverableView>
    </Portal.Host>
  );
}

interface ModalLayerProps extends PropsWithChildren {
  isOpen: boolean;
  onClose?: () => void;
}

/** A backdrop over the whole window, which `children` may fill. */
export function ModalLayer(props: ModalLayerProps) {
  // Mounted at the first opening, and kept for the closing animation.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) setHasOpened(true);
  return hasOpened && <PortalModal {...props} />;
}

function PortalModal({ isOpen, onClose, children }: ModalLayerProps) {
  const { t } = useTranslation('common');
  const isCovered = useModalRegistration(isOpen);
  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);
  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('close')}
        style={styles.modal}
        contentContainerStyle={styles.surface}
      >
        <CoverableView isCovered={isCovered}>{children}</CoverableView>
      </Modal>
    </Portal>
  );
}

/** Paper's Modal is an ordinary view, so screen readers would reach what it covers. */
function CoverableView({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  modal: { marginBottom: 0, marginTop: 0 },
  // On iOS the inner layer of Paper's Surface stretches only for `height`; with `flex` it collapses.
  surface: { height: '100%', shadowOpacity: 0 },
  content: { flex: 1 }
});
