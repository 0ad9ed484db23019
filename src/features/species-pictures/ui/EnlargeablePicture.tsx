import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import type { ViewerPicture } from '@/shared/navigation';
import { Touchable } from '@/shared/ui';

interface EnlargeablePictureProps {
  picture: ViewerPicture;
  /** The pictures that the viewer pages through; includes `picture`. */
  pictures: ViewerPicture[];
  style?: StyleProp<ViewStyle>;
}

/** A 4:3 picture that opens the Photo Viewer. */
export function EnlargeablePicture({ picture, pictures, style }: EnlargeablePictureProps) {
  const { t } = useTranslation('sheet');
  const navigation = useNavigation();
  const initialIndex = pictures.indexOf(picture);
  return (
    <Touchable
      testID={`picture-${picture.id}`}
      aria-label={t('enlargePicture', { caption: picture.caption })}
      onPress={() => navigation.navigate('PhotoViewer', { pictures, initialIndex })}
      style={[styles.frame, style]}
    >
      <Image
        source={picture.source}
        accessibilityLabel=""
        // A copy of a user's photo in the disk cache would outlive its deletion.
        cachePolicy="memory"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3 }
});
