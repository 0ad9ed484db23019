import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

import type { Species } from '@/shared/content';
import { useDependencies } from '@/shared/store';
import { createStylesHook, radii } from '@/shared/theme';

interface SpeciesThumbnailProps {
  species: Species;
  style?: StyleProp<ImageStyle>;
}

/** Decorative: the species' name always stands beside it. */
export function SpeciesThumbnail({ species, style }: SpeciesThumbnailProps) {
  const styles = useStyles();
  const { getImage } = useDependencies();
  return (
    <Image
      source={getImage(species.thumbnailImage)}
      recyclingKey={species.id}
      accessibilityLabel=""
      contentFit="contain"
      style={[styles.thumbnail, style]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    width: 84,
    height: 72,
    borderRadius: radii.control,
    backgroundColor: colors.illustrationBackground
  }
}));
