import Plus from 'lucide-react-native/icons/plus';

import { useSearchPoisQuery } from '@/entities/poi';
import { PoiCard, usePoiDeletion, usePoiFormSheet } from '@/features/poi-marking';
import { useTranslation } from '@/shared/i18n';
import { Button, IconButton } from '@/shared/ui';

import { EmptyRecords } from './EmptyRecords';
import { RecordList } from './RecordList';
import { useRecordSearch } from './use-record-search';

export function PlacesTab() {
  const { t } = useTranslation(['places', 'navigate']);
  const search = useRecordSearch();
  const deletePoi = usePoiDeletion();
  const { openPoiForm, poiFormSheet } = usePoiFormSheet();
  const addProps = {
    testID: 'add-place',
    label: t('navigate:enterCoordinates'),
    onPress: () => openPoiForm({ source: 'coordinates' })
  };
  return (
    <>
      <RecordList
        name="places"
        query={useSearchPoisQuery(search.searchText)}
        search={search}
        searchPlaceholder={t('search')}
        getKey={(poi) => poi.id}
        renderRecord={(poi) => <PoiCard poi={poi} onDelete={deletePoi} />}
        action={<IconButton icon={Plus} fill="brand" {...addProps} />}
        emptyState={
          <EmptyRecords
            name="places"
            speciesId="boletus-aereus"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button {...addProps} />
          </EmptyRecords>
        }
      />
      {poiFormSheet}
    </>
  );
}
