import { useRef, useState } from 'react';

import { useByteCountFormatter, useFormatters, useTranslation } from '@/shared/i18n';

import { useExportGpxMutation, useImportGpxMutation } from '../api/gpx-api';
import type { MergeCounts } from '../api/merge-gpx';
import type { GpxError } from '../model';

interface Outcome {
  isError: boolean;
  title: string;
  message?: string;
}

export function useGpxTransfer() {
  const { t } = useTranslation('gpx');
  const { formatNumber } = useFormatters();
  const formatByteCount = useByteCountFormatter();
  const [importGpx, { isLoading: isImporting }] = useImportGpxMutation();
  const [exportGpx, { isLoading: isExporting }] = useExportGpxMutation();
  const [outcome, setOutcome] = useState<Outcome>();
  const isRunning = useRef(false);

  function describeError({ code, line, value }: GpxError): string {
    const formatLimit = code === 'fileTooLarge' ? formatByteCount : formatNumber;
    return t(`errors.${code}`, {
      line,
      value: typeof value === 'number' ? formatLimit(value) : value
    });
  }

  function describeCounts({ poiCount, trackCount, duplicateCount }: MergeCounts): Outcome {
    if (poiCount + trackCount + duplicateCount === 0)
      return { isError: true, title: t('emptyFile') };
    if (poiCount + trackCount === 0) return { isError: false, title: t('nothingNew') };
    const sentences = [
      poiCount > 0 && t('placesAdded', { count: poiCount }),
      trackCount > 0 && t('walksAdded', { count: trackCount }),
      duplicateCount > 0 && t('duplicatesSkipped', { count: duplicateCount })
    ];
    return { isError: false, title: t('imported'), message: sentences.filter(Boolean).join(' ') };
  }

  async function runTransfer(failureTitle: string, transfer: () => Promise<Outcome | undefined>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setOutcome(undefined);
    const failure = { isError: true, title: failureTitle, message: t('storageFailure') };
    setOutcome(await transfer().catch(() => failure));
    isRunning.current = false;
  }

  const startImport = () =>
    runTransfer(t('importFailed'), async () => {
      const result = await importGpx({
        defaultPoiName: t('defaultPoiName'),
        defaultTrackName: t('defaultTrackName')
      }).unwrap();
      if (!result) return undefined;
      if ('counts' in result) return describeCounts(result.counts);
      return { isError: true, title: t('importFailed'), message: describeError(result.error) };
    });

  const startExport = () =>
    runTransfer(t('exportFailed'), async () => {
      const isShared = await exportGpx(t('export')).unwrap();
      return isShared ? undefined : { isError: true, title: t('nothingToExport') };
    });

  return {
    outcome,
    isImporting,
    isExporting,
    startImport,
    startExport,
    clearOutcome: () => setOutcome(undefined)
  };
}
