import CarFront from 'lucide-react-native/icons/car-front';
import type { ComponentProps } from 'react';

import { POI_KIND_ICONS, usePois } from '@/entities/poi';
import { useCoarsePosition } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { Chip } from '@/shared/ui';

import { shouldOfferCarMarking } from '../model/guidance';
import { changeGuidance } from '../state/guidance-slice';
import { useTarget } from '../state/use-guidance';
import { useReturnPoints } from '../state/use-return-points';

const POSITION_STEP_M = 100;

interface ReturnChipsProps extends Pick<ComponentProps<typeof Chip>, 'style'> {
  /** Omit where the car cannot be marked. */
  onMarkCar?: () => void;
}

/** "Back to start" and "Back to the car" or, with no point nearby, "Mark the car". */
export function ReturnChips({ onMarkCar, style }: ReturnChipsProps) {
  const { t } = useTranslation('navigate');
  const dispatch = useAppDispatch();
  const pois = usePois();
  const target = useTarget();
  const position = useCoarsePosition(POSITION_STEP_M);
  const returnPoints = useReturnPoints();
  const returnPois = returnPoints.map(({ poi }) => poi);
  const isCarOffered = position !== null && shouldOfferCarMarking(position, pois, returnPois);

  return (
    <>
      {returnPoints
        .filter(({ poi }) => poi.id !== target?.id)
        .map(({ kind, poi }) => (
          <Chip
            key={kind}
            testID={`back-to-${kind}`}
            icon={POI_KIND_ICONS[kind]}
            label={t(`guidance.backTo.${kind}`)}
            onPress={() => dispatch(changeGuidance({ target: { poiId: poi.id } }))}
            style={style}
          />
        ))}
      {isCarOffered && onMarkCar && (
        <Chip
          testID="mark-car"
          icon={CarFront}
          label={t('markCar')}
          onPress={onMarkCar}
          style={style}
        />
      )}
    </>
  );
}
