import { useNavigation } from '@react-navigation/native';
import BatteryLow from 'lucide-react-native/icons/battery-low';

import { EmergencyCallButton } from '@/features/emergency-call';
import { LocationNotice, usePositionWatch } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { AppText, ListCard, ListRow, Screen, StackHeader } from '@/shared/ui';

import { Destinations } from './Destinations';
import { PositionCard } from './PositionCard';

export function LostScreen() {
  const { t } = useTranslation('navigate');
  const navigation = useNavigation();
  const status = usePositionWatch('high');
  return (
    <Screen
      testID="lost-screen"
      header={<StackHeader title={t('lost.title')} />}
      footer={<EmergencyCallButton />}
    >
      <LocationNotice />
      <PositionCard isSearching={status === 'granted'} />
      <AppText>{t('lost.advice')}</AppText>
      <Destinations />
      <ListCard>
        <ListRow
          testID="lost-battery-saver"
          icon={BatteryLow}
          title={t('saver.title')}
          subtitle={t('saver.hint')}
          onPress={() => navigation.navigate('BatterySaver')}
        />
      </ListCard>
    </Screen>
  );
}
