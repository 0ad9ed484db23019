import Share2 from 'lucide-react-native/icons/share-2';
import { Share } from 'react-native';

import { useDistanceFormatter } from '@/entities/settings';
import { CopyableCoordinates, GpsBadge, usePosition } from '@/features/positioning';
import { formatSignedCoordinates } from '@/shared/geo';
import { useFormatters, useTranslation } from '@/shared/i18n';
import type { LocationFix } from '@/shared/services';
import { AppText, Button, Card, useSnackbar } from '@/shared/ui';

export function PositionCard({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation('navigate');
  const { formatDateTime } = useFormatters();
  const formatDistance = useDistanceFormatter();
  const showSnackbar = useSnackbar();
  const position = usePosition();
  if (!position && !isSearching) return null;

  function sharePosition(fix: LocationFix) {
    const message = t('lost.shareMessage', {
      time: formatDateTime(fix.timestamp),
      coordinates: formatSignedCoordinates(fix),
      accuracy: formatDistance(fix.accuracyM),
      link: `https://www.openstreetmap.org/?mlat=${fix.lat.toFixed(5)}&mlon=${fix.lon.toFixed(5)}`
    });
    Share.share({ message }).catch(() => showSnackbar(t('lost.shareFailed')));
  }

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('lost.position')}
      </AppText>
      <GpsBadge />
      {position ? (
        <>
          <CopyableCoordinates coordinates={position} isLarge />
          <Button
            testID="share-position"
            variant="secondary"
            icon={Share2}
            label={t('lost.share')}
            onPress={() => sharePosition(position)}
          />
        </>
      ) : (
        <AppText color="textSecondary">{t('lost.searching')}</AppText>
      )}
    </Card>
  );
}
