import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { sizes, spacing, type ColorName } from '@/shared/theme';

import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { useCloseScreen } from './use-close-screen';

export function HeaderBar({ children }: PropsWithChildren) {
  return <Row style={styles.bar}>{children}</Row>;
}

export function BackButton({ isModal, fill }: { isModal?: boolean; fill?: ColorName }) {
  const { t } = useTranslation('common');
  const closeScreen = useCloseScreen();
  return (
    <IconButton
      testID="back-button"
      icon={isModal ? X : ChevronLeft}
      label={t(isModal ? 'close' : 'back')}
      fill={fill}
      onPress={closeScreen}
    />
  );
}

export function SettingsButton({ fill }: { fill?: ColorName }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      testID="settings-button"
      icon={Settings}
      label={t('settings')}
      fill={fill}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

interface HeaderProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** Header of a screen above the tabs. */
export function StackHeader({ title, actions, isModal }: HeaderProps & { isModal?: boolean }) {
  return (
    <HeaderBar>
      <BackButton isModal={isModal} />
      <AppText role="heading" variant="heading" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {actions ?? <View style={styles.spacer} />}
    </HeaderBar>
  );
}

export function TabHeader({ title, actions }: HeaderProps) {
  return (
    <HeaderBar>
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      {actions}
      <SettingsButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flex: 1 },
  spacer: { width: sizes.touchTarget }
});
