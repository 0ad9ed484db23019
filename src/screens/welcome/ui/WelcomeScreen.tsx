import { View } from 'react-native';

import { changePreferences } from '@/entities/settings';
import { AppIntroduction } from '@/features/app-introduction';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { Button, Screen } from '@/shared/ui';

export function WelcomeScreen() {
  const { t } = useTranslation('about');
  const dispatch = useAppDispatch();
  return (
    <Screen
      testID="welcome-screen"
      header={<View style={{ height: spacing.md }} />}
      footer={
        <Button
          testID="accept-notice"
          label={t('accept')}
          onPress={() => dispatch(changePreferences({ hasSeenSafetyNotice: true }))}
        />
      }
    >
      <AppIntroduction />
    </Screen>
  );
}
