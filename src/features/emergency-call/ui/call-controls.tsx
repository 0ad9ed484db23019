import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Button, ListCard, ListRow, useSnackbar } from '@/shared/ui';

import { EMERGENCY_NUMBER, POISON_CENTRES, type PhoneNumber } from '../model/phone-numbers';

export function EmergencyCallButton() {
  const { t } = useTranslation('safety');
  const callNumber = usePhoneCall();
  return (
    <Button
      testID="call-emergency"
      variant="emergency"
      icon={Phone}
      label={t('callEmergency')}
      onPress={() => callNumber(EMERGENCY_NUMBER)}
    />
  );
}

export function PoisonCentreList() {
  const { t } = useTranslation('safety');
  const callNumber = usePhoneCall();
  return (
    <ListCard>
      {POISON_CENTRES.map((centre) => (
        <ListRow
          key={centre.country}
          icon={Phone}
          title={centre.displayed}
          subtitle={t(`centres.${centre.country}`)}
          onPress={() => callNumber(centre)}
        />
      ))}
    </ListCard>
  );
}

function usePhoneCall() {
  const { t } = useTranslation('safety');
  const showSnackbar = useSnackbar();
  return ({ displayed, dialled }: PhoneNumber) =>
    Linking.openURL(`tel:${dialled}`).catch(() =>
      showSnackbar(t('callFailed', { number: displayed }))
    );
}
