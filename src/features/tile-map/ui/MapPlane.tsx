import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MercatorPoint } from '@/shared/geo';

import { getWorldSize, TILE_SIZE } from '../model/viewport';
import type { Camera } from '../state/camera';

interface MapPlaneProps {
  camera: Camera;
  /** Must not change: give each level its own `key`. */
  level: number;
  /** A point near the view at mount. */
  center: MercatorPoint;
  /** A child at the point p has the offset `p * getWorldSize(level) - origin`, in dp. */
  renderContent: (origin: MercatorPoint) => ReactNode;
}

/**
 * One transform moves all the children. Native transforms are 32-bit floats, which cannot address a
 * pixel of the whole world, so offsets are relative to a nearby tile corner.
 */
export function MapPlane({ camera, level, center, renderContent }: MapPlaneProps) {
  const worldSize = getWorldSize(level);
  const [origin] = useState(() => ({
    x: Math.floor(center.x * 2 ** level) * TILE_SIZE,
    y: Math.floor(center.y * 2 ** level) * TILE_SIZE
  }));
  const { x, y, zoom } = camera;
  const transformStyle = useAnimatedStyle(() => {
    const scale = 2 ** (zoom.get() - level);
    return {
      transform: [
        { translateX: (origin.x - x.get() * worldSize) * scale },
        { translateY: (origin.y - y.get() * worldSize) * scale },
        { scale }
      ]
    };
  });
  return (
    <Animated.View style={[planeStyles.origin, transformStyle]}>
      {renderContent(origin)}
    </Animated.View>
  );
}

export const planeStyles = StyleSheet.create({
  /** A point at the centre of the view, which is where the camera is. */
  origin: { position: 'absolute', left: '50%', top: '50%', width: 0, height: 0 }
});
