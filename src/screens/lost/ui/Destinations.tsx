import House from 'lucide-react-native/icons/house';
import Signpost from 'lucide-react-native/icons/signpost';

import { FOREST } from '@/entities/forest';
import { POI_KIND_ICONS } from '@/entities/poi';
import {
  findNearestLandmarks,
  useOffsetFormatter,
  useOpenGuidance,
  useReturnPoints
} from '@/features/guidance';
import { useCoarsePosition, usePositionSelector } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { AppText, ListCard, ListRow, Section } from '@/shared/ui';

const POSITION_STEP_M = 10;
const LANDMARK_ICONS = { junction: Signpost, village: House };

/** The start, the car and, inside the bundled map, the nearest junction and village. */
export function Destinations() {
  const { t } = useTranslation('navigate');
  const formatOffset = useOffsetFormatter();
  const openGuidance = useOpenGuidance();
  const returnPoints = useReturnPoints();
  // Under a dense canopy the signal drops, and the last position is the only one there is.
  const stalePosition = usePositionSelector((fix) => (fix?.isStale ? fix : null));
  const position = useCoarsePosition(POSITION_STEP_M) ?? stalePosition;
  if (!position) return null;
  const landmarks = findNearestLandmarks(FOREST, position);
  if (returnPoints.length + landmarks.length === 0) return null;

  return (
    <Section title={t('lost.guideTo')}>
      {stalePosition && (
        <AppText variant="captionStrong" color="warning">
          {t('guidance.stale')}
        </AppText>
      )}
      <ListCard>
        {returnPoints.map(({ kind, poi }) => (
          <ListRow
            key={kind}
            testID={`return-to-${kind}`}
            icon={POI_KIND_ICONS[kind]}
            title={poi.name}
            subtitle={formatOffset(position, poi)}
            onPress={() => openGuidance({ target: { poiId: poi.id } })}
          />
        ))}
        {landmarks.map(({ kind, landmark }) => (
          <ListRow
            key={kind}
            testID={`nearest-${kind}`}
            icon={LANDMARK_ICONS[kind]}
            title={landmark.name}
            subtitle={`${t(`lost.kinds.${kind}`)} · ${formatOffset(position, landmark)}`}
            onPress={() => openGuidance({ target: { landmark } })}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSecondary">
        {t('lost.straightLine')}
      </AppText>
    </Section>
  );
}
