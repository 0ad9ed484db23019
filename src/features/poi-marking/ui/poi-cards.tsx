import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { PoiSummary, useListPoisQuery, type Poi } from '@/entities/poi';
import { useTranslation } from '@/shared/i18n';
import { DeletableCard, RecordSection } from '@/shared/ui';

import { usePoiDeletion } from '../state/use-poi-deletion';

export function PoiCard({ poi, onDelete }: { poi: Poi; onDelete: (poiId: string) => void }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  return (
    <DeletableCard
      testID="poi-card"
      deleteLabel={t('delete')}
      onPress={() => navigation.navigate('Place', { poiId: poi.id })}
      onDelete={() => onDelete(poi.id)}
    >
      <PoiSummary poi={poi} />
    </DeletableCard>
  );
}

/** The user's points for a species; omitted when there are none. */
export function SpeciesPoisSection({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation('places');
  const query = useListPoisQuery();
  const deletePoi = usePoiDeletion();
  const currentData = useMemo(
    () => query.data?.filter((poi) => poi.speciesIds.includes(speciesId)),
    [query.data, speciesId]
  );
  return (
    <RecordSection
      title={t('speciesSection')}
      query={{ ...query, currentData }}
      initialCount={3}
      isHiddenWhenEmpty
      renderItems={(pois) =>
        pois.map((poi) => <PoiCard key={poi.id} poi={poi} onDelete={deletePoi} />)
      }
    />
  );
}
