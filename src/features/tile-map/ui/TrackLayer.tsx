import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Coordinates } from '@/shared/geo';

import { createTilePath, splitIntoChunks, type TrackChunk } from '../model/track-paths';
import { listTiles, TILE_SIZE, WORLD_EXTENT, type TileAddress } from '../model/viewport';
import type { Camera, Viewport } from '../state/camera';
import { MAP_COLORS } from './map-colors';
import { MapPlane } from './MapPlane';

const STROKE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface TrackLayerProps {
  camera: Camera;
  viewport: Viewport;
  segments: Coordinates[][];
}

/** One SVG view per crossed tile: Android rasterises each view, and refuses a very large bitmap. */
export function TrackLayer({
  camera,
  viewport: { level, extent, pose },
  segments
}: TrackLayerProps) {
  const chunks = useMemo(() => segments.flatMap((segment) => splitIntoChunks(segment)), [segments]);
  if (chunks.length === 0) return null;
  return (
    <MapPlane
      key={level}
      camera={camera}
      level={level}
      center={pose}
      renderContent={(origin) =>
        listTiles(level, extent, WORLD_EXTENT).map((address) => (
          <TrackTile
            key={`${address.column}/${address.row}`}
            {...address}
            left={address.column * TILE_SIZE - origin.x}
            top={address.row * TILE_SIZE - origin.y}
            chunks={chunks}
          />
        ))
      }
    />
  );
}

type TrackTileProps = TileAddress & { left: number; top: number; chunks: TrackChunk[] };

const TrackTile = memo(function TrackTile({ chunks, left, top, ...address }: TrackTileProps) {
  const path = createTilePath(chunks, address);
  if (path === '') return null;
  return (
    <View testID="track-tile" style={[styles.tile, { left, top }]}>
      <Svg width={TILE_SIZE} height={TILE_SIZE}>
        <Path d={path} stroke={MAP_COLORS.surface} strokeWidth={8} {...STROKE_PROPS} />
        <Path d={path} stroke={MAP_COLORS.danger} strokeWidth={4} {...STROKE_PROPS} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
