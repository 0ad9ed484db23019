import { useNavigation } from '@react-navigation/native';

import {
  useAddFavouriteMutation,
  useDeleteFavouriteMutation,
  useListFavouritesQuery
} from '@/entities/favourite';
import { RecordThumbnail, useOwnerLabels } from '@/entities/record-owner';
import { EdibilityBadge, SpeciesNames } from '@/entities/species';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { AppText, Button, Column, DeletableCard, useUndoableDeletion } from '@/shared/ui';

import { EmptyRecords } from './EmptyRecords';
import { RecordList } from './RecordList';
import { useRecordSearch } from './use-record-search';

export function FavouritesTab() {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const search = useRecordSearch();
  const query = useListFavouritesQuery(search.searchText);
  const [deleteRecord] = useDeleteFavouriteMutation();
  const [restoreRecord] = useAddFavouriteMutation();
  const deletedMessage = t('favourites.deleted');
  const deleteFavourite = useUndoableDeletion({ deletedMessage, deleteRecord, restoreRecord });
  return (
    <RecordList
      name="favourites"
      query={query}
      search={search}
      searchPlaceholder={t('favourites.search')}
      getKey={({ speciesId }) => speciesId}
      renderRecord={({ speciesId }) => (
        <FavouriteCard speciesId={speciesId} onDelete={() => deleteFavourite(speciesId)} />
      )}
      emptyState={
        <EmptyRecords
          name="favourites"
          speciesId="boletus-edulis"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
        >
          <Button
            label={t('favourites.browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Encyclopedia' })}
          />
        </EmptyRecords>
      }
    />
  );
}

function FavouriteCard({ speciesId, onDelete }: { speciesId: string; onDelete: () => void }) {
  const { t } = useTranslation(['records', 'species']);
  const navigation = useNavigation();
  const { getSpeciesLabel } = useOwnerLabels();
  const species = useCatalog().findSpecies(speciesId);
  return (
    <DeletableCard
      testID={`favourite-${speciesId}`}
      deleteLabel={t('favourites.remove')}
      onPress={() => species && navigation.navigate('SpeciesSheet', { speciesId })}
      onDelete={onDelete}
      picture={<RecordThumbnail speciesId={speciesId} />}
    >
      {species ? (
        <Column isFlexible gap="xs">
          <SpeciesNames species={species} />
          <EdibilityBadge species={species} />
        </Column>
      ) : (
        <Column isFlexible>
          <AppText variant="bodyItalic">{getSpeciesLabel(speciesId)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('species:notInEdition')}
          </AppText>
        </Column>
      )}
    </DeletableCard>
  );
}
