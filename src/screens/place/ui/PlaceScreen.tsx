import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useFindPoiQuery, type Poi } from '@/entities/poi';
import { RecordSpeciesRow } from '@/entities/record-owner';
import { useDistanceFormatter } from '@/entities/settings';
import { useOffsetFormatter, useOpenGuidance } from '@/features/guidance';
import { NotesSection } from '@/features/note-editing';
import { PhotosSection } from '@/features/photo-capture';
import { usePoiDeletion, usePoiFormSheet } from '@/features/poi-marking';
import { CopyableCoordinates, usePositionSelector, usePositionWatch } from '@/features/positioning';
import { useFormatters, useTranslation } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Column,
  IconButton,
  RecordLoader,
  Screen,
  Section,
  StackHeader,
  useCloseScreen
} from '@/shared/ui';

export function PlaceScreen({ route }: ScreenProps<'Place'>) {
  const { t } = useTranslation('places');
  const query = useFindPoiQuery(route.params.poiId);
  return (
    <RecordLoader title={t('title')} query={query} renderScreen={(poi) => <Place poi={poi} />} />
  );
}

function Place({ poi }: { poi: Poi }) {
  const { t } = useTranslation(['places', 'common']);
  const closeScreen = useCloseScreen();
  const openGuidance = useOpenGuidance();
  const deletePoi = usePoiDeletion();
  const { openPoiForm, poiFormSheet } = usePoiFormSheet();
  const owner = { poiId: poi.id };

  const deleteButton = (
    <IconButton
      testID="delete-place"
      icon={Trash}
      label={t('delete')}
      onPress={async () => (await deletePoi(poi.id)) && closeScreen()}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        testID="guide-to-place"
        icon={Navigation2}
        label={t('guide')}
        onPress={() => openGuidance({ target: owner })}
      />
      <Button
        testID="edit-place"
        variant="secondary"
        icon={Pencil}
        label={t('common:edit')}
        onPress={() => openPoiForm({ source: 'record', poi })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      testID="place-screen"
      header={<StackHeader title={t('title')} actions={deleteButton} />}
      footer={footer}
    >
      <PlaceCard poi={poi} />
      {poi.speciesIds.length > 0 && (
        <Section title={t('species')}>
          {poi.speciesIds.map((speciesId) => (
            <RecordSpeciesRow key={speciesId} speciesId={speciesId} />
          ))}
        </Section>
      )}
      <NotesSection owner={owner} />
      <PhotosSection owner={owner} />
      {poiFormSheet}
    </Screen>
  );
}

function PlaceCard({ poi }: { poi: Poi }) {
  const { t } = useTranslation('places');
  const { formatDateTime } = useFormatters();
  const formatDistance = useDistanceFormatter();
  const formatOffset = useOffsetFormatter();
  usePositionWatch('balanced');
  const offset = usePositionSelector((position) =>
    position?.isStale === false ? formatOffset(position, poi) : undefined
  );
  return (
    <Card>
      <AppText role="heading" variant="title">
        {poi.name}
      </AppText>
      <Column>
        {offset !== undefined && (
          <AppText variant="bodyStrong" color="accent">
            {t('offset', { offset })}
          </AppText>
        )}
        <CopyableCoordinates coordinates={poi} />
        <AppText variant="caption" color="textSecondary">
          {t('marked', { time: formatDateTime(poi.createdAt) })}
        </AppText>
        {poi.accuracyM !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('accuracy', { accuracy: formatDistance(poi.accuracyM) })}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
