import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Siren from 'lucide-react-native/icons/siren';

import { BackupSection } from '@/features/backup';
import { DeleteAllButton } from '@/features/data-deletion';
import { DownloadsSection } from '@/features/photo-download';
import { StorageSection } from '@/features/storage-usage';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { ListCard, ListRow, Screen, StackHeader } from '@/shared/ui';

import { DisplaySection } from './DisplaySection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'about', 'safety']);
  const navigation = useNavigation();
  const { edition, species, version } = useCatalog();
  return (
    <Screen testID="settings-screen" header={<StackHeader title={t('common:settings')} />}>
      <DisplaySection />
      <PrivacySection />
      <DownloadsSection />
      <StorageSection />
      <BackupSection />
      <ListCard>
        <ListRow
          icon={Siren}
          title={t('safety:unwellTitle')}
          onPress={() => navigation.navigate('FeelingUnwell')}
        />
        <ListRow
          testID="open-about"
          icon={Info}
          title={t('about:title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon={BookOpen}
          title={t(`about:edition.${edition}`, { count: species.length })}
          subtitle={t('contentVersion', { version })}
        />
      </ListCard>
      <DeleteAllButton />
    </Screen>
  );
}
