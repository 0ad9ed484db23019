import { useCallback, useLayoutEffect, useRef } from 'react';

import { unprojectFromMercator, type Coordinates, type MercatorPoint } from '@/shared/geo';

import {
  fitExtent,
  getPointsExtent,
  getWorldSize,
  MAX_ZOOM,
  type CameraPose,
  type MapFrame
} from '../model/viewport';
import type { Camera } from './camera';
import { useMapGesture } from './use-map-gesture';
import type { Marker } from './use-markers';

/** In dp from the centre of a marker. */
const HIT_RADIUS = 28;

interface MapTouchOptions {
  camera: Camera;
  frame: MapFrame;
  markers: Marker[];
  showPose: (pose: CameraPose) => void;
  stopFollowing: () => void;
  onSelectPoi: (poiId: string) => void;
  onLongPress: (coordinates: Coordinates) => void;
}

export function useMapTouches(options: MapTouchOptions) {
  const { camera, frame, markers, showPose, stopFollowing, onSelectPoi, onLongPress } = options;
  // The markers change during a pan, which must not rebuild the gesture.
  const markersRef = useRef(markers);
  useLayoutEffect(() => {
    markersRef.current = markers;
  }, [markers]);

  const activateMarker = useCallback(
    ({ members }: Marker) => {
      const currentZoom = camera.zoom.get();
      const isSeparable = members.length > 1 && currentZoom < MAX_ZOOM - 0.5;
      if (!isSeparable) return onSelectPoi(members[0].poi.id);
      const extent = getPointsExtent(members);
      showPose(fitExtent(extent, frame, Math.min(MAX_ZOOM, currentZoom + 3)));
    },
    [camera, frame, onSelectPoi, showPose]
  );
  const handleTap = useCallback(
    (point: MercatorPoint) => {
      const radius = HIT_RADIUS / getWorldSize(camera.zoom.get());
      const getDistance = ({ x, y }: Marker) => Math.hypot(x - point.x, y - point.y);
      const [marker] = markersRef.current
        .filter((candidate) => getDistance(candidate) <= radius)
        .sort((first, second) => getDistance(first) - getDistance(second));
      if (marker) activateMarker(marker);
    },
    [activateMarker, camera]
  );
  const handleLongPress = useCallback(
    (point: MercatorPoint) => {
      // At the lowest zooms the view extends beyond the antimeridian.
      if (point.x >= 0 && point.x <= 1) onLongPress(unprojectFromMercator(point));
    },
    [onLongPress]
  );

  const gesture = useMapGesture({
    camera,
    width: frame.width,
    height: frame.height,
    onPanStart: stopFollowing,
    onTap: handleTap,
    onLongPress: handleLongPress
  });
  return { gesture, activateMarker };
}
