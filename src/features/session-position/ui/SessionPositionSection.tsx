import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import {
  useUpdateSessionMutation,
  type IdentificationSession
} from '@/entities/identification-session';
import { useFindPoiQuery } from '@/entities/poi';
import { useDistanceFormatter } from '@/entities/settings';
import { useOpenGuidance } from '@/features/guidance';
import { useCoordinateFormatter } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { AppText, Button, ButtonRow, ListCard, ListRow, Section, useSnackbar } from '@/shared/ui';

import { PoiPicker } from './PoiPicker';

type SessionPosition = Pick<IdentificationSession, 'poiId' | 'lat' | 'lon' | 'accuracyM'>;

const NO_POSITION: SessionPosition = { poiId: null, lat: null, lon: null, accuracyM: null };

/** A basket is often sorted at home, so the saved position can be replaced or removed. */
export function SessionPositionSection({ session }: { session: IdentificationSession }) {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const openGuidance = useOpenGuidance();
  const formatCoordinates = useCoordinateFormatter();
  const formatDistance = useDistanceFormatter();
  const [updateSession] = useUpdateSessionMutation();
  const [isPicking, setIsPicking] = useState(false);
  const { poiId, lat, lon, accuracyM } = session;
  const { currentData: poi } = useFindPoiQuery(poiId ?? skipToken);
  const coordinates = lat === null || lon === null ? null : { lat, lon };
  const hasPosition = poiId !== null || coordinates !== null;

  async function savePosition(changes: SessionPosition) {
    const { error } = await updateSession({ id: session.id, changes });
    if (error) showSnackbar(t('common:saveFailed'));
    return !error;
  }

  async function replacePosition(newPoiId: string | null) {
    setIsPicking(false);
    if (!(await savePosition({ ...NO_POSITION, poiId: newPoiId })) || !hasPosition) return;
    showSnackbar(t(newPoiId ? 'session.replaced' : 'session.removed'), {
      label: t('common:undo'),
      onPress: () => savePosition({ poiId, lat, lon, accuracyM })
    });
  }

  return (
    <Section title={t('session.title')}>
      {!hasPosition && <AppText color="textSecondary">{t('session.none')}</AppText>}
      {poi && (
        <ListCard>
          <ListRow
            testID="session-poi"
            icon={MapPin}
            title={poi.name}
            subtitle={formatCoordinates(poi)}
            onPress={() => navigation.navigate('Place', { poiId: poi.id })}
          />
        </ListCard>
      )}
      {poiId === null && coordinates && (
        <ListCard>
          <ListRow
            testID="session-coordinates"
            icon={MapPin}
            title={formatCoordinates(coordinates)}
            subtitle={t('session.savedAt', { accuracy: formatDistance(accuracyM ?? 0) })}
            accessibilityHint={t('guide')}
            onPress={() =>
              openGuidance({ target: { landmark: { ...coordinates, name: t('session.title') } } })
            }
          />
        </ListCard>
      )}
      <ButtonRow>
        <Button
          testID="choose-session-poi"
          isCompact
          variant="outlined"
          label={t('session.choose')}
          onPress={() => setIsPicking(true)}
        />
        {hasPosition && (
          <Button
            testID="remove-session-position"
            isCompact
            variant="outlined"
            label={t('session.remove')}
            onPress={() => replacePosition(null)}
          />
        )}
      </ButtonRow>
      {isPicking && <PoiPicker onSelect={replacePosition} onClose={() => setIsPicking(false)} />}
    </Section>
  );
}
