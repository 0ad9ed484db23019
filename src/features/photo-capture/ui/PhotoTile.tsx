import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useOwnerLabels } from '@/entities/record-owner';
import { UserPhotoImage, type UserPhotoWithOwner } from '@/entities/user-photo';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { AppText, Touchable } from '@/shared/ui';

/** A cell of a photo grid, with half of the grid's gap on each side. */
export const PhotoTile = memo(function PhotoTile({
  photo,
  hasCaption
}: {
  photo: UserPhotoWithOwner;
  hasCaption?: boolean;
}) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const ownerLabel = useOwnerLabels().getOwnerLabel(photo);
  const date = useFormatters().formatDate(photo.takenAt);
  return (
    <Touchable
      testID="photo-tile"
      aria-label={[t('photos.title'), ownerLabel, date].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('UserPhoto', { photoId: photo.id })}
      style={styles.tile}
    >
      <UserPhotoImage photo={photo} />
      {hasCaption && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {ownerLabel ?? date}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({ tile: { gap: spacing.xs, padding: spacing.xs } });
