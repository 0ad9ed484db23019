import { useSearchSavedTracksQuery } from '@/entities/track';
import { useOpenGuidance } from '@/features/guidance';
import { useWalkDeletion, WalkCard } from '@/features/walk-review';
import { useTranslation } from '@/shared/i18n';
import { Button } from '@/shared/ui';

import { EmptyRecords } from './EmptyRecords';
import { RecordList } from './RecordList';
import { useRecordSearch } from './use-record-search';

export function WalksTab() {
  const { t } = useTranslation('navigate');
  const search = useRecordSearch();
  const deleteWalk = useWalkDeletion();
  const openGuidance = useOpenGuidance();
  return (
    <RecordList
      name="walks"
      query={useSearchSavedTracksQuery(search.searchText)}
      search={search}
      searchPlaceholder={t('walk.search')}
      getKey={(track) => track.id}
      renderRecord={(track) => <WalkCard track={track} onDelete={deleteWalk} />}
      emptyState={
        <EmptyRecords
          name="walks"
          speciesId="leccinum-scabrum"
          title={t('walk.emptyTitle')}
          message={t('walk.emptyMessage')}
        >
          <Button label={t('walk.openNavigate')} onPress={() => openGuidance({})} />
        </EmptyRecords>
      }
    />
  );
}
