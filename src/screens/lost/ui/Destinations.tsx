import House from 'lucide-react-native/icons/house';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import { FOREST } from '@/entities/forest';
import { POI_KIND_ICONS, usePois } from '@/entities/poi';
import {
  findNearestLandmarks,
  findReturnPoints,
  useOffsetFormatter,
  useOpenGuidance
} from '@/features/guidance';
import { useCoarsePosition } from '@/features/positioning';
import { useDependencies } from '@/shared/store';
import { AppText, ListCard, ListRow, Section } from '@/shared/ui';

const POSITION_STEP_M = 10;
const LANDMARK_ICONS = { junction: Signpost, village: House };

/** The start, the car and, inside the bundled map, the nearest junction and village. */
export function Destinations() {
  const { t } = useTranslation('navigate');
  const { clock } = useDependencies().services;
  const formatOffset = useOffsetFormatter();
  const openGuidance = useOpenGuidance();
  const returnPoints = findReturnPoints(usePois(), clock.getTime());
  const position = useCoarsePosition(POSITION_STEP_M);
  if (!position) return null;
  const landmarks = findNearestLandmarks(FOREST, position);
  if (returnPoints.length + landmarks.length === 0) return null;

  return (
    <Section title={t('lost.guideTo')}>
      <ListCard>
        {returnPoints.map(({ kind, poi }) => (
          <ListRow
            key={kind}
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
