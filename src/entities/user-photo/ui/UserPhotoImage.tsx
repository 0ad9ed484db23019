import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { useDependencies } from '@/shared/store';
import { createStylesHook, radii, spacing } from '@/shared/theme';
import { AppText, Icon } from '@/shared/ui';

import { getUserPhotoPath, type UserPhoto } from '../model';

interface UserPhotoImageProps {
  photo: Pick<UserPhoto, 'fileUri'>;
  contentFit?: ImageContentFit;
}

/** A square as wide as its parent. Decorative: the control around it carries the label. */
export function UserPhotoImage({ photo, contentFit = 'cover' }: UserPhotoImageProps) {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const uri = useDependencies().services.fileStore.getUri(getUserPhotoPath(photo));
  // Holds a URI, not a flag, because lists recycle this component.
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View style={styles.frame}>
      {failedUri === uri ? (
        <>
          <Icon glyph={ImageOff} size={24} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" isCentered numberOfLines={2}>
            {t('photos.missingFile')}
          </AppText>
        </>
      ) : (
        <Image
          testID="user-photo-image"
          source={{ uri }}
          recyclingKey={uri}
          // A copy in the disk cache would outlive the deletion of the photo.
          cachePolicy="memory"
          contentFit={contentFit}
          accessibilityLabel=""
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted
  }
}));
