import MapPin from 'lucide-react-native/icons/map-pin';

import { sortByDistance, usePois } from '@/entities/poi';
import { useOwnerLabels } from '@/entities/record-owner';
import { useDistanceFormatter } from '@/entities/settings';
import { useCoarsePosition, usePositionWatch } from '@/features/positioning';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';

const NEARBY_RADIUS_M = 500;
const POSITION_STEP_M = 50;

/** Names the first of `speciesIds` that the user marked nearby. It never prompts. */
export function NearbyFindsHint({ speciesIds }: { speciesIds: string[] }) {
  const { t } = useTranslation('places');
  const { formatDate } = useFormatters();
  const formatDistance = useDistanceFormatter();
  const { getSpeciesLabel } = useOwnerLabels();
  const finds = usePois().filter((poi) => poi.speciesIds.some((id) => speciesIds.includes(id)));
  const position = useCoarsePosition(POSITION_STEP_M);
  usePositionWatch('balanced', finds.length > 0);
  if (!position) return null;

  const nearbyFinds = sortByDistance(finds, position).filter(
    ({ distanceM }) => distanceM <= NEARBY_RADIUS_M
  );
  for (const speciesId of speciesIds) {
    const find = nearbyFinds.find(({ point }) => point.speciesIds.includes(speciesId));
    if (!find) continue;
    return (
      <Notice
        testID="nearby-finds-hint"
        tone="neutral"
        icon={MapPin}
        title={t('nearby.title', { name: getSpeciesLabel(speciesId) })}
        message={t('nearby.message', {
          place: find.point.name,
          distance: formatDistance(find.distanceM),
          date: formatDate(find.point.createdAt)
        })}
      />
    );
  }
  return null;
}
