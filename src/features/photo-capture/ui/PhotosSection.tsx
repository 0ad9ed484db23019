import Camera from 'lucide-react-native/icons/camera';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordOwner } from '@/entities/record-owner';
import { useListOwnerPhotosQuery } from '@/entities/user-photo';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Button, RecordSection, useIsNarrowLayout } from '@/shared/ui';

import { PhotoTile } from './PhotoTile';
import { useAddPhoto } from './use-add-photo';

interface AddPhotoButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  owner: RecordOwner;
}

export function AddPhotoButton({ owner, variant = 'secondary' }: AddPhotoButtonProps) {
  const { t } = useTranslation('records');
  const { isAdding, openSourceSheet, sourceSheet } = useAddPhoto(owner);
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <>
      <Button
        testID="add-photo"
        variant={variant}
        icon={Camera}
        label={t(isNarrowLayout ? 'photos.addShort' : 'photos.add')}
        aria-label={t('photos.add')}
        isBusy={isAdding}
        onPress={openSourceSheet}
      />
      {sourceSheet}
    </>
  );
}

interface PhotosSectionProps {
  owner: RecordOwner;
  /** False on a screen with its own `AddPhotoButton`; the section is then omitted while empty. */
  hasAddButton?: boolean;
}

export function PhotosSection({ owner, hasAddButton = true }: PhotosSectionProps) {
  const { t } = useTranslation('records');
  const query = useListOwnerPhotosQuery(owner);
  return (
    <RecordSection
      title={t('photos.sectionTitle')}
      query={query}
      initialCount={6}
      isHiddenWhenEmpty={!hasAddButton}
      renderItems={(photos) => (
        <View style={styles.grid}>
          {photos.map((photo) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoTile photo={photo} />
            </View>
          ))}
        </View>
      )}
    >
      {hasAddButton && <AddPhotoButton owner={owner} />}
    </RecordSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%' }
});
