import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Satellite from 'lucide-react-native/icons/satellite';

import { useDistanceFormatter } from '@/entities/settings';
import { GOOD_ACCURACY_M, LocationNotice } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { Button, Notice } from '@/shared/ui';

import type { FixAcquisition } from '../state/use-fix-acquisition';

export function AcquisitionStatus({ acquisition }: { acquisition: FixAcquisition }) {
  const { t } = useTranslation(['places', 'common']);
  const formatDistance = useDistanceFormatter();
  const { bestFix, isComplete, isGranted, restartAcquisition } = acquisition;
  if (!isGranted) return <LocationNotice />;

  const accuracy = formatDistance(bestFix?.accuracyM ?? 0);
  if (!isComplete) {
    const title = t(bestFix ? 'fix.refining' : 'fix.searching', { accuracy });
    return <Notice testID="fix-status" tone="neutral" icon={Satellite} title={title} />;
  }
  if (bestFix && bestFix.accuracyM <= GOOD_ACCURACY_M) {
    const title = t('fix.good', { accuracy });
    return <Notice testID="fix-status" tone="edible" icon={LocateFixed} title={title} />;
  }
  return (
    <Notice
      testID="fix-status"
      tone="warning"
      icon={Satellite}
      title={t(bestFix ? 'fix.weak' : 'fix.missing', { accuracy })}
      message={t('fix.advice')}
    >
      <Button testID="retry-fix" isCompact label={t('common:retry')} onPress={restartAcquisition} />
    </Notice>
  );
}
