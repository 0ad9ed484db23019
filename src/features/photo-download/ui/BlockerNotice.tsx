import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';

import type { DownloadBlocker } from '../model/download-blocker';

export function BlockerNotice({ blocker }: { blocker: DownloadBlocker }) {
  const { t } = useTranslation('downloads');
  return (
    <Notice
      testID="download-blocker"
      tone="neutral"
      icon={CloudOff}
      title={t(`blockers.${blocker}.label`)}
      message={t(`blockers.${blocker}.reason`)}
    />
  );
}
