import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { projectToMercator, type Coordinates } from '@/shared/geo';
import { createValueStore } from '@/shared/lib';

import {
  BUNDLED_SOURCE,
  chooseSource,
  getMaxLevel,
  type TileCoverage,
  type TileSource
} from '../model/tile-source';
import {
  centerOnPoint,
  clampValue,
  containsPoint,
  fitExtent,
  getBoundsExtent,
  getCoordinatesExtent,
  getPointsExtent,
  getUncoveredExtent,
  MAX_ZOOM,
  TILE_SIZE,
  WALKING_ZOOM,
  type CameraPose,
  type MapFrame
} from '../model/viewport';
import { CAMERA_DURATION_MS, getPose, moveCamera, moveCameraCenter, useCamera } from './camera';
import { useSourceRequest } from './use-source-request';

/** Zooms beyond a map's last level after which its tiles are too blurred to open on. */
const MAX_INITIAL_OVERZOOM = 2;

export type SharedPosition = SharedValue<(Coordinates & { accuracyM: number }) | null>;

/** In `pending`, the first fix that a map covers starts the following. */
type FollowMode = 'pending' | 'on' | 'off';

interface CameraControlOptions {
  frame: MapFrame;
  sources: TileSource[];
  position: SharedPosition;
  target?: Coordinates;
  focusedSegments?: Coordinates[][];
}

/** The lowest zoom at which the map fills the view. */
function fitSource(source: TileCoverage, frame: MapFrame): CameraPose {
  const { minX, minY, maxX, maxY } = getBoundsExtent(source.bounds);
  const worldSize = Math.max(frame.width / (maxX - minX), frame.height / (maxY - minY));
  const zoom = clampValue(Math.log2(worldSize / TILE_SIZE), Math.min(...source.levels), MAX_ZOOM);
  return centerOnPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, zoom, frame);
}

/** Undefined when no map covers `coordinates`. */
function findWalkingPose(coordinates: Coordinates | null, sources: TileSource[], frame: MapFrame) {
  if (!coordinates) return undefined;
  const point = projectToMercator(coordinates);
  const source = chooseSource(sources, point, getPointsExtent([point]));
  if (!source) return undefined;
  return centerOnPoint(
    point,
    Math.min(WALKING_ZOOM, getMaxLevel(source) + MAX_INITIAL_OVERZOOM),
    frame
  );
}

/** Decides where the camera goes when no finger moves it. */
export function useCameraControl({
  frame,
  sources,
  position,
  target,
  focusedSegments
}: CameraControlOptions) {
  const [initialPose] = useState(() => findWalkingPose(position.get(), sources, frame));
  const { camera, viewport } = useCamera(initialPose ?? fitSource(BUNDLED_SOURCE, frame), frame);
  // A store, because a fix that is already queued must see a change of mode at once.
  const [followStore] = useState(() =>
    createValueStore<FollowMode>(initialPose ? 'on' : 'pending')
  );
  const followMode = useSyncExternalStore(followStore.subscribe, followStore.getValue);
  const { requestedSource, setRequestedSource } = useSourceRequest();

  const stopFollowing = useCallback(() => followStore.setValue('off'), [followStore]);
  const showPose = useCallback(
    (pose: CameraPose) => {
      followStore.setValue('off');
      moveCamera(camera, pose, CAMERA_DURATION_MS);
    },
    [camera, followStore]
  );
  const showSource = (source: TileCoverage) => showPose(fitSource(source, frame));

  const recenter = useCallback(() => {
    const fix = position.get();
    if (!fix) return moveCamera(camera, fitSource(BUNDLED_SOURCE, frame), CAMERA_DURATION_MS);
    const zoom = Math.max(
      camera.zoom.get(),
      findWalkingPose(fix, sources, frame)?.zoom ?? WALKING_ZOOM
    );
    moveCamera(camera, centerOnPoint(projectToMercator(fix), zoom, frame), CAMERA_DURATION_MS);
    followStore.setValue('on');
  }, [camera, followStore, frame, position, sources]);

  const followFix = useCallback(
    (fix: Coordinates) => {
      if (followStore.getValue() === 'off') return;
      if (followStore.getValue() === 'on') {
        // Only the centre moves, so that a fix does not interrupt a zoom.
        const { x, y } = centerOnPoint(projectToMercator(fix), camera.zoom.get(), frame);
        return moveCameraCenter(camera, { x, y });
      }
      const pose = findWalkingPose(fix, sources, frame);
      if (!pose) return;
      moveCamera(camera, pose, 0);
      followStore.setValue('on');
    },
    [camera, followStore, frame, sources]
  );
  useAnimatedReaction(
    () => position.get(),
    (fix) => {
      if (fix) scheduleOnRN(followFix, fix);
    },
    [followFix]
  );

  const revealTarget = useEffectEvent((lat: number, lon: number) => {
    if (containsPoint(getUncoveredExtent(getPose(camera), frame), projectToMercator({ lat, lon })))
      return;
    const fix = position.get();
    const isFixOnMap = fix && findWalkingPose(fix, sources, frame);
    const points = isFixOnMap ? [{ lat, lon }, fix] : [{ lat, lon }];
    showPose(fitExtent(getCoordinatesExtent(points), frame, WALKING_ZOOM));
  });
  const revealSegments = useEffectEvent((segments: Coordinates[][]) => {
    const points = segments.flat();
    if (points.length > 0)
      showPose(fitExtent(getCoordinatesExtent(points), frame, WALKING_ZOOM + 1));
  });
  const revealSource = useEffectEvent((source: TileCoverage) => {
    showSource(source);
    setRequestedSource(null);
  });

  const [targetLat, targetLon] = [target?.lat, target?.lon];
  useEffect(() => {
    if (targetLat !== undefined && targetLon !== undefined) revealTarget(targetLat, targetLon);
  }, [targetLat, targetLon]);
  useEffect(() => {
    if (focusedSegments) revealSegments(focusedSegments);
  }, [focusedSegments]);
  useEffect(() => {
    if (requestedSource) revealSource(requestedSource);
  }, [requestedSource]);

  return {
    camera,
    viewport,
    isFollowing: followMode === 'on',
    stopFollowing,
    showPose,
    showSource,
    recenter
  };
}
