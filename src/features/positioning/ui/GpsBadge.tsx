import History from 'lucide-react-native/icons/history';
import Satellite from 'lucide-react-native/icons/satellite';

import { useDistanceFormatter } from '@/entities/settings';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { Badge } from '@/shared/ui';

import { GOOD_ACCURACY_M } from '../model';
import { usePosition } from '../state/use-position';

export function GpsBadge() {
  const { t } = useTranslation('navigate');
  const { formatDateTime } = useFormatters();
  const formatDistance = useDistanceFormatter();
  const position = usePosition();

  if (!position) {
    return <Badge testID="gps-badge" icon={Satellite} tone="neutral" label={t('gps.searching')} />;
  }
  if (position.isStale) {
    const label = t('gps.stale', { time: formatDateTime(position.timestamp) });
    return <Badge testID="gps-badge" icon={History} tone="warning" label={label} />;
  }
  const isGood = position.accuracyM <= GOOD_ACCURACY_M;
  return (
    <Badge
      testID="gps-badge"
      icon={Satellite}
      tone={isGood ? 'edible' : 'warning'}
      label={t(isGood ? 'gps.good' : 'gps.weak', { accuracy: formatDistance(position.accuracyM) })}
    />
  );
}
