import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '@/shared/i18n';
import {
  AppText,
  BottomSheet,
  ListCard,
  ListRow,
  Notice,
  ProgressBar,
  Section,
  useAnnouncement
} from '@/shared/ui';

import { useBackupTransfer } from '../state/use-backup-transfer';

export function BackupSection() {
  const { t } = useTranslation('settings');
  const { status, startExport, startImport } = useBackupTransfer();
  const isTransferring = status.phase === 'exporting' || status.phase === 'importing';
  // The screen and the sheet stay until the end, so that no record changes under the transfer.
  usePreventRemove(isTransferring, () => undefined);
  useAnnouncement(
    status.phase === 'finished'
      ? [status.title, status.message].filter(Boolean).join('\n')
      : undefined
  );

  return (
    <Section title={t('backup.title')}>
      <ListCard>
        <ListRow
          testID="export-backup"
          icon={Share}
          title={t('backup.export')}
          subtitle={t('backup.exportHint')}
          onPress={startExport}
        />
        <ListRow
          testID="import-backup"
          icon={ArchiveRestore}
          title={t('backup.import')}
          subtitle={t('backup.importHint')}
          onPress={startImport}
        />
      </ListCard>
      {status.phase === 'finished' && (
        <Notice
          testID="backup-outcome"
          tone={status.isError ? 'danger' : 'edible'}
          icon={status.isError ? TriangleAlert : CircleCheck}
          title={status.title}
          message={status.message}
        />
      )}
      {isTransferring && (
        <BottomSheet isOpen title={t(`backup.${status.phase}`)}>
          <ProgressBar progress={status.progress} label={t(`backup.${status.phase}`)} />
          <AppText color="textSecondary">{t('backup.keepOpen')}</AppText>
        </BottomSheet>
      )}
    </Section>
  );
}
