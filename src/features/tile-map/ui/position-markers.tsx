import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  getAngleDifference,
  getMetersPerMercatorUnit,
  projectToMercator,
  type Coordinates
} from '@/shared/geo';
import { MOTION_DURATION_MS, radii } from '@/shared/theme';

import { getWorldSize } from '../model/viewport';
import type { Camera } from '../state/camera';
import type { SharedPosition } from '../state/use-camera-control';
import { MAP_COLORS } from './map-colors';
import { planeStyles } from './MapPlane';

const DOT_SIZE = 22;
const CONE_SIZE = 128;
const PIN_SIZE = 40;
const CIRCLE_SIZE = 400;
const MAX_CIRCLE_SCALE = 10;

function getTranslation(coordinates: Coordinates, x: number, y: number, zoom: number) {
  'worklet';
  const point = projectToMercator(coordinates);
  const worldSize = getWorldSize(zoom);
  return [{ translateX: (point.x - x) * worldSize }, { translateY: (point.y - y) * worldSize }];
}

/** A style that turns to `heading` along the shorter arc, and hides its view without a heading. */
export function useHeadingStyle(heading: SharedValue<number | null>) {
  const rotation = useSharedValue(0);
  useAnimatedReaction(
    () => heading.get(),
    (angle) => {
      if (angle === null) return;
      const targetAngle = rotation.get() + getAngleDifference(rotation.get(), angle);
      rotation.set(withTiming(targetAngle, { duration: MOTION_DURATION_MS }));
    },
    [heading]
  );
  return useAnimatedStyle(() => ({
    opacity: heading.get() === null ? 0 : 1,
    transform: [{ rotate: `${rotation.get().toFixed(2)}deg` }]
  }));
}

interface PositionMarkerProps {
  camera: Camera;
  position: SharedPosition;
  heading: SharedValue<number | null>;
}

export function PositionMarker({ camera: { x, y, zoom }, position, heading }: PositionMarkerProps) {
  const headingStyle = useHeadingStyle(heading);
  const positionStyle = useAnimatedStyle(() => {
    const fix = position.get();
    return {
      opacity: fix ? 1 : 0,
      transform: getTranslation(fix ?? { lat: 0, lon: 0 }, x.get(), y.get(), zoom.get())
    };
  });
  const accuracyStyle = useAnimatedStyle(() => {
    const fix = position.get();
    const radius = fix
      ? (fix.accuracyM / getMetersPerMercatorUnit(fix.lat)) * getWorldSize(zoom.get())
      : 0;
    return {
      transform: [
        { scale: Math.min(MAX_CIRCLE_SCALE, Math.max(DOT_SIZE, 2 * radius) / CIRCLE_SIZE) }
      ]
    };
  });

  return (
    <Animated.View testID="map-position" style={[planeStyles.origin, positionStyle]}>
      <Animated.View style={[styles.accuracy, accuracyStyle]} />
      <Animated.View testID="map-heading" style={[styles.cone, headingStyle]}>
        <Svg width={CONE_SIZE} height={CONE_SIZE}>
          <Defs>
            <LinearGradient id="heading-cone" x1="0" y1="1" x2="0" y2="0">
              <Stop offset="0" stopColor={MAP_COLORS.position} stopOpacity={0.8} />
              <Stop offset="1" stopColor={MAP_COLORS.position} stopOpacity={0.05} />
            </LinearGradient>
          </Defs>
          <Path d="M58 64L34 8A64 64 0 0 1 94 8L70 64Z" fill="url(#heading-cone)" />
        </Svg>
      </Animated.View>
      <View style={styles.dot} />
    </Animated.View>
  );
}

/** Marks a destination that is not one of the user's points. */
export function LandmarkPin({
  camera: { x, y, zoom },
  landmark: { lat, lon }
}: {
  camera: Camera;
  landmark: Coordinates;
}) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: getTranslation({ lat, lon }, x.get(), y.get(), zoom.get())
  }));
  return (
    <Animated.View style={[planeStyles.origin, positionStyle]}>
      <View style={styles.pin}>
        <MapPin
          size={PIN_SIZE}
          color={MAP_COLORS.surface}
          fill={MAP_COLORS.danger}
          strokeWidth={1.5}
        />
      </View>
    </Animated.View>
  );
}

const createCenteredBox = (size: number) =>
  ({ position: 'absolute', left: -size / 2, top: -size / 2, width: size, height: size }) as const;

const styles = StyleSheet.create({
  accuracy: {
    ...createCenteredBox(CIRCLE_SIZE),
    borderRadius: radii.full,
    opacity: 0.18,
    backgroundColor: MAP_COLORS.position
  },
  cone: createCenteredBox(CONE_SIZE),
  pin: { ...createCenteredBox(PIN_SIZE), top: 3 - PIN_SIZE },
  dot: {
    ...createCenteredBox(DOT_SIZE),
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: MAP_COLORS.surface,
    backgroundColor: MAP_COLORS.position,
    boxShadow: `0 1px 4px ${MAP_COLORS.scrim}`
  }
});
