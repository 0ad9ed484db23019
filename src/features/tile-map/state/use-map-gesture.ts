import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MercatorPoint } from '@/shared/geo';

import { getWorldSize, zoomAround } from '../model/viewport';
import { CAMERA_DURATION_MS, getPose, moveCamera, type Camera } from './camera';

const FLING_DURATION_MS = 750;
/** A cubic ease-out starts at three times its mean speed, so the fling starts at the finger's. */
const FLING_TRAVEL_SECONDS = FLING_DURATION_MS / 1000 / 3;
const MAX_TAP_DISTANCE = 12;

interface MapGestureOptions {
  camera: Camera;
  width: number;
  height: number;
  onPanStart: () => void;
  onTap: (point: MercatorPoint) => void;
  onLongPress: (point: MercatorPoint) => void;
}

/** Every camera change runs on the UI thread. */
export function useMapGesture({
  camera,
  width,
  height,
  onPanStart,
  onTap,
  onLongPress
}: MapGestureOptions) {
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    const panCamera = (deltaX: number, deltaY: number, durationMs: number) => {
      'worklet';
      const { x, y, zoom } = getPose(camera);
      const worldSize = getWorldSize(zoom);
      moveCamera(
        camera,
        { x: x - deltaX / worldSize, y: y - deltaY / worldSize, zoom },
        durationMs
      );
    };
    const zoomCamera = (viewX: number, viewY: number, zoomChange: number, durationMs: number) => {
      'worklet';
      const offset = { x: viewX - width / 2, y: viewY - height / 2 };
      moveCamera(camera, zoomAround(getPose(camera), offset, zoomChange), durationMs);
    };
    const getMapPoint = (touch: { x: number; y: number }) => {
      'worklet';
      const { x, y, zoom } = getPose(camera);
      const worldSize = getWorldSize(zoom);
      return {
        x: x + (touch.x - width / 2) / worldSize,
        y: y + (touch.y - height / 2) / worldSize
      };
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      // A touch stops a fling.
      .onBegin(() => panCamera(0, 0, 0))
      .onStart(() => scheduleOnRN(onPanStart))
      .onChange(({ changeX, changeY }) => panCamera(changeX, changeY, 0))
      .onEnd(({ velocityX, velocityY }, isSuccessful) => {
        if (!isSuccessful || isMotionReduced) return;
        panCamera(
          velocityX * FLING_TRAVEL_SECONDS,
          velocityY * FLING_TRAVEL_SECONDS,
          FLING_DURATION_MS
        );
      });
    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
      if (scaleChange > 0) zoomCamera(focalX, focalY, Math.log2(scaleChange), 0);
    });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(3 * MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => zoomCamera(x, y, 1, CAMERA_DURATION_MS));
    // It does not wait for the double tap to fail, so a marker responds at once.
    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((touch) => scheduleOnRN(onTap, getMapPoint(touch)));
    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .onStart((touch) => scheduleOnRN(onLongPress, getMapPoint(touch)));

    return Gesture.Race(longPress, Gesture.Simultaneous(pan, pinch, doubleTap, tap));
  }, [camera, height, isMotionReduced, onLongPress, onPanStart, onTap, width]);
}
