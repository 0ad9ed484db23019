import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';

import { useOwnerLabels } from '@/entities/record-owner';
import {
  useFindUserPhotoQuery,
  UserPhotoImage,
  useSetUserPhotoSpeciesMutation,
  useViewerPictureFactory,
  type UserPhotoWithOwner
} from '@/entities/user-photo';
import { usePhotoDeletion } from '@/features/photo-capture';
import { SpeciesLink } from '@/features/species-linking';
import { useFormatters, useTranslation } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import {
  IconButton,
  ListCard,
  ListRow,
  MushroomGlyph,
  RecordLoader,
  Screen,
  StackHeader,
  Touchable,
  useCloseScreen
} from '@/shared/ui';

export function UserPhotoScreen({ route }: ScreenProps<'UserPhoto'>) {
  const { t } = useTranslation('records');
  const query = useFindUserPhotoQuery(route.params.photoId);
  return (
    <RecordLoader
      title={t('photos.title')}
      query={query}
      renderScreen={(photo) => <UserPhotoDetails photo={photo} />}
    />
  );
}

function UserPhotoDetails({ photo }: { photo: UserPhotoWithOwner }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { formatDateTime } = useFormatters();
  const { getSpeciesLabel } = useOwnerLabels();
  const createViewerPicture = useViewerPictureFactory();
  const [setSpecies] = useSetUserPhotoSpeciesMutation();
  const deletePhoto = usePhotoDeletion();
  const { id, poiName, sessionId, speciesId, ownerSpeciesId } = photo;
  const sessionSpeciesId = speciesId === null ? ownerSpeciesId : null;

  const openViewer = () =>
    navigation.navigate('PhotoViewer', { pictures: [createViewerPicture(photo)], initialIndex: 0 });
  const deleteButton = (
    <IconButton
      testID="delete-photo"
      icon={Trash}
      label={t('photos.delete')}
      onPress={async () => (await deletePhoto(id)) && closeScreen()}
    />
  );

  return (
    <Screen
      testID="user-photo-screen"
      header={<StackHeader title={t('photos.title')} actions={deleteButton} />}
    >
      <Touchable testID="enlarge-photo" aria-label={t('photos.enlarge')} onPress={openViewer}>
        <UserPhotoImage photo={photo} contentFit="contain" />
      </Touchable>
      <ListCard>
        <ListRow icon={Calendar} title={formatDateTime(photo.takenAt)} />
        {poiName !== null && <ListRow icon={MapPin} title={poiName} />}
        {sessionId !== null && (
          <ListRow
            icon={MushroomGlyph}
            title={t('sessions.title')}
            subtitle={sessionSpeciesId === null ? undefined : getSpeciesLabel(sessionSpeciesId)}
            onPress={() => navigation.navigate('SavedIdentification', { sessionId }, { pop: true })}
          />
        )}
      </ListCard>
      {/* A label on a photo is no identification, so it carries no edible badge. */}
      {sessionSpeciesId === null && (
        <SpeciesLink
          title={t('photos.species')}
          speciesId={speciesId}
          isEdibleBadgeHidden
          onChange={(newSpeciesId) => setSpecies({ id, speciesId: newSpeciesId })}
        />
      )}
    </Screen>
  );
}
