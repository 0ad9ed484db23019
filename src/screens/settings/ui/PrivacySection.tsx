import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSelector } from 'react-redux';

import { changeSettings, selectSettings } from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { ListCard, Section, SwitchRow } from '@/shared/ui';

const SWITCHES = [
  { name: 'locationEnabled', icon: MapPin },
  { name: 'internetEnabled', icon: Globe },
  { name: 'hdWifiOnly', icon: Wifi }
] as const;

export function PrivacySection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const settings = useSelector(selectSettings);
  return (
    <Section title={t('privacy')}>
      <ListCard>
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            testID={`switch-${name}`}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.hint`)}
            value={settings[name]}
            disabled={name === 'hdWifiOnly' && !settings.internetEnabled}
            onChange={(value) => dispatch(changeSettings({ [name]: value }))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
