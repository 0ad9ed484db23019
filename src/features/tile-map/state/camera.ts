import { useMemo, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MercatorPoint } from '@/shared/geo';

import {
  clampValue,
  getUncoveredExtent,
  getWorldSize,
  type CameraPose,
  type Extent,
  type MapFrame
} from '../model/viewport';

export const CAMERA_DURATION_MS = 300;

/** In dp. React learns of a pan only after this distance, so layers are drawn this far beyond the view. */
const SNAPSHOT_DISTANCE = 96;
const SNAPSHOT_ZOOM_CHANGE = 0.25;

/** Separate values, so that a pan does not run the styles that depend only on `zoom`. */
export type Camera = Record<keyof CameraPose, SharedValue<number>>;

/** What React draws: it lags the camera by less than the margin of `extent`. */
export interface Viewport {
  pose: CameraPose;
  /** The integer zoom nearest to the camera's. */
  level: number;
  extent: Extent;
}

/** To the step at which React learns of a zoom. */
export function roundZoom(zoom: number): number {
  'worklet';
  return Math.round(zoom / SNAPSHOT_ZOOM_CHANGE) * SNAPSHOT_ZOOM_CHANGE;
}

export function getPose(camera: Camera): CameraPose {
  'worklet';
  return { x: camera.x.get(), y: camera.y.get(), zoom: camera.zoom.get() };
}

/** Interrupts any animation. A `durationMs` of 0 moves at once. */
export function moveCamera(camera: Camera, pose: CameraPose, durationMs: number): void {
  'worklet';
  const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
  const x = clampValue(pose.x, 0, 1);
  const y = clampValue(pose.y, 0, 1);
  camera.x.set(durationMs > 0 ? withTiming(x, timing) : x);
  camera.y.set(durationMs > 0 ? withTiming(y, timing) : y);
  camera.zoom.set(durationMs > 0 ? withTiming(pose.zoom, timing) : pose.zoom);
}

export function moveCameraCenter(camera: Camera, { x, y }: MercatorPoint): void {
  camera.x.set(withTiming(x, { duration: CAMERA_DURATION_MS }));
  camera.y.set(withTiming(y, { duration: CAMERA_DURATION_MS }));
}

export function useCamera(initialPose: CameraPose, { width, height }: MapFrame) {
  const x = useSharedValue(initialPose.x);
  const y = useSharedValue(initialPose.y);
  const zoom = useSharedValue(initialPose.zoom);
  const camera = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const reportedPose = useSharedValue(initialPose);
  const [pose, setPose] = useState(initialPose);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (current) => {
      const reported = reportedPose.get();
      const distance =
        Math.hypot(current.x - reported.x, current.y - reported.y) * getWorldSize(current.zoom);
      const hasZoomed =
        roundZoom(current.zoom) !== roundZoom(reported.zoom) ||
        Math.round(current.zoom) !== Math.round(reported.zoom);
      if (distance < SNAPSHOT_DISTANCE && !hasZoomed) return;
      reportedPose.set(current);
      scheduleOnRN(setPose, current);
    }
  );

  const viewport = useMemo<Viewport>(() => {
    const padLength = (length: number) =>
      length * 2 ** SNAPSHOT_ZOOM_CHANGE + 2 * SNAPSHOT_DISTANCE;
    const paddedFrame = { width: padLength(width), height: padLength(height), top: 0, bottom: 0 };
    return { pose, level: Math.round(pose.zoom), extent: getUncoveredExtent(pose, paddedFrame) };
  }, [height, pose, width]);

  return { camera, viewport };
}
