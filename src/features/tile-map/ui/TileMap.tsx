import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trees from 'lucide-react-native/icons/trees';
import { memo, use, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { Poi } from '@/entities/poi';
import type { Coordinates } from '@/shared/geo';
import { useTranslation } from '@/shared/i18n';
import { ColorSchemeContext } from '@/shared/theme';
import { Chip } from '@/shared/ui';

import { BUNDLED_SOURCE, chooseVisibleSource } from '../model/tile-source';
import { getUncoveredExtent, zoomAround, type MapFrame } from '../model/viewport';
import { CAMERA_DURATION_MS, getPose, moveCamera } from '../state/camera';
import { useCameraControl, type SharedPosition } from '../state/use-camera-control';
import { useMapTouches } from '../state/use-map-touches';
import { useMarkers } from '../state/use-markers';
import { useTileSources } from '../state/use-tile-sources';
import { MAP_COLORS } from './map-colors';
import { MapButtons, MapCaptions } from './MapControls';
import { MarkerLayer } from './MarkerLayer';
import { LandmarkPin, PositionMarker } from './position-markers';
import { ScaleBar } from './ScaleBar';
import { TileLayers } from './TileLayers';
import { TrackLayer } from './TrackLayer';

interface TileMapProps {
  position: SharedPosition;
  heading: SharedValue<number | null>;
  pois: Poi[];
  selectedPoiId?: string;
  /** A destination that is not one of `pois`. */
  landmark?: Coordinates;
  trackSegments: Coordinates[][];
  /** The camera fits these whenever they change. */
  focusedSegments?: Coordinates[][];
  /** The heights that the screen's own controls cover. */
  insets: { top: number; bottom: number };
  onSelectPoi: (poiId: string) => void;
  onLongPress: (coordinates: Coordinates) => void;
}

/** Fills its parent. A fix or a heading reaches it through shared values and causes no render. */
export const TileMap = memo(function TileMap({ insets, ...canvasProps }: TileMapProps) {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const frame = useMemo(() => size && { ...size, ...insets }, [insets, size]);
  return (
    <View
      testID="tile-map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports an empty layout.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {frame && <MapCanvas {...canvasProps} frame={frame} />}
    </View>
  );
});

function MapCanvas(props: Omit<TileMapProps, 'insets'> & { frame: MapFrame }) {
  const { frame, position, heading, pois, selectedPoiId, landmark } = props;
  const { t } = useTranslation('map');
  const { sources } = useTileSources();
  const target = landmark ?? pois.find(({ id }) => id === selectedPoiId);
  const control = useCameraControl({ ...props, sources, target });
  const { camera, viewport } = control;
  const markers = useMarkers(pois, selectedPoiId, viewport);
  const { gesture, activateMarker } = useMapTouches({ ...props, ...control, markers });
  const [hasTileError, setHasTileError] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  const visibleSource = chooseVisibleSource(
    sources,
    viewport.pose,
    getUncoveredExtent(viewport.pose, frame)
  );
  const source = visibleSource ?? BUNDLED_SOURCE;
  const layerProps = { camera, viewport };
  const reportTileError = useCallback(() => setHasTileError(true), []);
  const changeZoom = useCallback(
    (zoomChange: number) => {
      const offset = { x: 0, y: (frame.top - frame.bottom) / 2 };
      moveCamera(camera, zoomAround(getPose(camera), offset, zoomChange), CAMERA_DURATION_MS);
    },
    [camera, frame]
  );

  function retryTiles() {
    setHasTileError(false);
    setRetryCount(retryCount + 1);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="map-surface" collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={styles.layers}>
            <TileLayers
              key={`${source.path}/${retryCount}`}
              {...layerProps}
              source={source}
              onError={reportTileError}
            />
            {use(ColorSchemeContext) === 'dark' && <View style={styles.dimmer} />}
            <TrackLayer {...layerProps} segments={props.trackSegments} />
            <MarkerLayer
              {...layerProps}
              markers={markers}
              selectedPoiId={selectedPoiId}
              onActivate={activateMarker}
            />
            {landmark && <LandmarkPin camera={camera} landmark={landmark} />}
            <PositionMarker camera={camera} position={position} heading={heading} />
          </View>
        </View>
      </GestureDetector>
      <MapCaptions bottom={frame.bottom} source={source}>
        {hasTileError && (
          <Chip testID="map-retry" icon={RotateCw} label={t('tileError')} onPress={retryTiles} />
        )}
        {!visibleSource && (
          <Chip
            testID="map-show-forest"
            icon={Trees}
            label={t('showForest')}
            onPress={() => control.showSource(BUNDLED_SOURCE)}
          />
        )}
        <ScaleBar {...layerProps} />
      </MapCaptions>
      <MapButtons
        frame={frame}
        source={source}
        heading={heading}
        isFollowing={control.isFollowing}
        onZoom={changeZoom}
        onRecenter={control.recenter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.illustrationBackground },
  layers: { flex: 1, pointerEvents: 'none' },
  dimmer: {
    ...StyleSheet.absoluteFill,
    opacity: 0.36,
    backgroundColor: MAP_COLORS.viewerBackground
  }
});
