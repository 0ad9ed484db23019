import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import ImportIcon from 'lucide-react-native/icons/import';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useByteCountFormatter, useTranslation } from '@/shared/i18n';
import { useColors } from '@/shared/theme';
import { BottomSheet, IconButton, ListCard, ListRow, Notice } from '@/shared/ui';

import { GPX_LIMITS } from '../model';
import { useGpxTransfer } from './use-gpx-transfer';

/** An icon button that opens GPX import and export. Keep it mounted when an import fills a list. */
export function GpxActions() {
  const { t } = useTranslation('gpx');
  const colors = useColors();
  const formatByteCount = useByteCountFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { outcome, isImporting, isExporting, startImport, startExport, clearOutcome } =
    useGpxTransfer();
  const spinner = <ActivityIndicator aria-label={t('working')} color={colors.accent} />;

  function openSheet() {
    clearOutcome();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton testID="open-gpx" icon={ImportIcon} label={t('open')} onPress={openSheet} />
      <BottomSheet
        testID="gpx-sheet"
        isOpen={isOpen}
        title={t('title')}
        onClose={isImporting || isExporting ? undefined : () => setIsOpen(false)}
      >
        {outcome && (
          <Notice
            testID="gpx-outcome"
            tone={outcome.isError ? 'danger' : 'edible'}
            icon={outcome.isError ? TriangleAlert : CircleCheck}
            title={outcome.title}
            message={outcome.message}
          />
        )}
        <ListCard>
          <ListRow
            testID="import-gpx"
            icon={FileDown}
            title={t('import')}
            subtitle={t('importHint', { size: formatByteCount(GPX_LIMITS.textLength) })}
            trailing={isImporting ? spinner : undefined}
            onPress={startImport}
          />
          <ListRow
            testID="export-gpx"
            icon={Share}
            title={t('export')}
            subtitle={t('exportHint')}
            trailing={isExporting ? spinner : undefined}
            onPress={startExport}
          />
        </ListCard>
      </BottomSheet>
    </>
  );
}
