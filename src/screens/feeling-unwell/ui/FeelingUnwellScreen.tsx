import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import Soup from 'lucide-react-native/icons/soup';
import Users from 'lucide-react-native/icons/users';

import { EmergencyCallButton, PoisonCentreList } from '@/features/emergency-call';
import { useTranslation } from '@/shared/i18n';
import {
  AppText,
  Column,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Section,
  StackHeader
} from '@/shared/ui';

export function FeelingUnwellScreen() {
  const { t } = useTranslation('safety');
  return (
    <Screen testID="feeling-unwell-screen" header={<StackHeader title={t('unwellTitle')} />}>
      <Notice tone="danger" icon={Siren} title={t('callNowTitle')} message={t('callNowMessage')} />
      <Column gap="sm">
        <EmergencyCallButton />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('emergencyHint')}
        </AppText>
      </Column>
      <Section title={t('poisonCentres')}>
        <PoisonCentreList />
      </Section>
      <Section title={t('whileWaiting')}>
        <ListCard>
          <ListRow icon={Soup} title={t('keepLeftovers')} subtitle={t('keepLeftoversHint')} />
          <ListRow icon={Clock} title={t('noteTimes')} subtitle={t('noteTimesHint')} />
          <ListRow icon={Users} title={t('warnOthers')} subtitle={t('warnOthersHint')} />
        </ListCard>
      </Section>
    </Screen>
  );
}
