import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PoiSummary, useSearchPoisQuery } from '@/entities/poi';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Card, ContentState, SearchModal } from '@/shared/ui';

interface PoiPickerProps {
  onSelect: (poiId: string) => void;
  onClose: () => void;
}

export function PoiPicker({ onSelect, onClose }: PoiPickerProps) {
  const { t } = useTranslation('places');
  const [searchText, setSearchText] = useState('');
  const { data: pois = [] } = useSearchPoisQuery(searchText);
  return (
    <SearchModal
      testID="poi-picker"
      title={t('session.choose')}
      placeholder={t('search')}
      query={searchText}
      onChangeQuery={setSearchText}
      onClose={onClose}
      data={pois}
      keyExtractor={(poi) => poi.id}
      ListEmptyComponent={
        <ContentState picture={{ icon: MapPin }} title={t('noMatch')} message={t('emptyMessage')} />
      }
      renderItem={({ item: poi }) => (
        <Card testID="pick-poi" onPress={() => onSelect(poi.id)} style={styles.card}>
          <PoiSummary poi={poi} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.sm
  }
});
