import { Image } from 'expo-image';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import type { ViewerPicture } from '@/shared/navigation';

const ILLUSTRATION_ASPECT_RATIO = 4 / 3;

/** Sized to the picture itself, because the gallery limits panning to its child's bounds. */
export function ViewerImage({ picture }: { picture: ViewerPicture }) {
  const [aspectRatio, setAspectRatio] = useState(ILLUSTRATION_ASPECT_RATIO);
  const size = fitContainer(aspectRatio, useWindowDimensions());
  return (
    <Image
      testID={`viewer-image-${picture.id}`}
      source={picture.source}
      accessibilityLabel={picture.caption}
      // A copy of a user's photo in the disk cache would outlive its deletion.
      cachePolicy="memory"
      contentFit="contain"
      // A bitmap downscaled to the view's size would blur when zoomed.
      allowDownscaling={false}
      onLoad={({ source }) => source.height > 0 && setAspectRatio(source.width / source.height)}
      style={size}
    />
  );
}
