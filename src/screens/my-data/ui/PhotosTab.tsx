import Camera from 'lucide-react-native/icons/camera';

import { useSearchUserPhotosInfiniteQuery } from '@/entities/user-photo';
import { AddPhotoButton, PhotoTile, useAddPhoto } from '@/features/photo-capture';
import { useTranslation } from '@/shared/i18n';
import { IconButton, useIsNarrowLayout } from '@/shared/ui';

import { EmptyRecords } from './EmptyRecords';
import { RecordList } from './RecordList';
import { useRecordSearch } from './use-record-search';

export function PhotosTab() {
  const { t } = useTranslation('records');
  const isNarrowLayout = useIsNarrowLayout();
  const search = useRecordSearch();
  const query = useSearchUserPhotosInfiniteQuery(search.searchText);
  return (
    <RecordList
      name="photos"
      query={query}
      search={search}
      searchPlaceholder={t('photos.search')}
      columnCount={isNarrowLayout ? 2 : 3}
      getKey={(photo) => photo.id}
      renderRecord={(photo) => <PhotoTile photo={photo} hasCaption />}
      action={<AddPhotoIconButton />}
      emptyState={
        <EmptyRecords
          name="photos"
          speciesId="suillus-grevillei"
          title={t('photos.emptyTitle')}
          message={t('photos.emptyMessage')}
        >
          <AddPhotoButton owner={{}} variant="primary" />
        </EmptyRecords>
      }
    />
  );
}

function AddPhotoIconButton() {
  const { t } = useTranslation('records');
  const { isAdding, openSourceSheet, sourceSheet } = useAddPhoto({});
  return (
    <>
      <IconButton
        testID="add-photo"
        icon={Camera}
        label={t('photos.add')}
        fill="brand"
        disabled={isAdding}
        onPress={openSourceSheet}
      />
      {sourceSheet}
    </>
  );
}
