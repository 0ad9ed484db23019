import CompassIcon from 'lucide-react-native/icons/compass';
import Magnet from 'lucide-react-native/icons/magnet';

import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';

import { useHeadingSelector, useIsCompassUnavailable, type Compass } from '../state/use-compass';

/** Explains a missing magnetometer, or asks for a calibration. */
export function CompassHint({ compass }: { compass: Compass }) {
  const { t } = useTranslation('navigate');
  const isUnavailable = useIsCompassUnavailable(compass);
  const isAccuracyLow = useHeadingSelector(compass, (estimate) => estimate.isAccuracyLow);
  if (!isUnavailable && !isAccuracyLow) return null;
  const hintName = isUnavailable ? 'unavailable' : 'calibration';
  return (
    <Notice
      testID={`compass-${hintName}`}
      tone={isUnavailable ? 'neutral' : 'warning'}
      icon={isUnavailable ? CompassIcon : Magnet}
      title={t(`compass.${hintName}.title`)}
      message={t(`compass.${hintName}.message`)}
    />
  );
}
