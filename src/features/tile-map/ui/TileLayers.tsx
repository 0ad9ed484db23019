import { Image } from 'expo-image';
import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDependencies } from '@/shared/store';

import { getTileReader, type TileReader } from '../api/tile-reader';
import { chooseLevel, type TileSource } from '../model/tile-source';
import { getBoundsExtent, listTiles, TILE_SIZE, type TileAddress } from '../model/viewport';
import type { Camera, Viewport } from '../state/camera';
import { MapPlane } from './MapPlane';

/** The backdrop is this many levels coarser, so a few tiles fill what a fling uncovers. */
const BACKDROP_LEVEL_OFFSET = 3;
const RETENTION_MS = 700;
/** In dp. Hides the hairline between tiles at fractional offsets. */
const TILE_OVERLAP = 1;

interface TileLayersProps {
  camera: Camera;
  viewport: Viewport;
  source: TileSource;
  onError: () => void;
}

/** After a change of level, the previous tiles stay mounted while the new ones load. */
export function TileLayers({ camera, viewport, source, onError }: TileLayersProps) {
  const reader = getTileReader(useDependencies().services.tileDatabases, source.path);
  const level = chooseLevel(source, viewport.level);
  const current = useMemo(() => ({ level, extent: viewport.extent }), [level, viewport.extent]);
  const [previous, setPrevious] = useState(current);
  const [retained, setRetained] = useState<typeof current>();
  if (previous !== current) {
    setPrevious(current);
    if (previous.level !== level) setRetained(previous);
  }
  useEffect(() => {
    const timer = setTimeout(setRetained, RETENTION_MS, undefined);
    return () => clearTimeout(timer);
  }, [retained]);

  const extentsByLevel = new Map(retained && [[retained.level, retained.extent]]);
  extentsByLevel.set(chooseLevel(source, level - BACKDROP_LEVEL_OFFSET), viewport.extent);
  extentsByLevel.set(level, viewport.extent);
  const coverage = getBoundsExtent(source.bounds);

  return [...extentsByLevel]
    .sort(([firstLevel], [secondLevel]) => firstLevel - secondLevel)
    .map(([layerLevel, extent]) => (
      <MapPlane
        key={layerLevel}
        camera={camera}
        level={layerLevel}
        center={viewport.pose}
        renderContent={(origin) =>
          listTiles(layerLevel, extent, coverage).map((address) => (
            <Tile
              key={`${address.column}/${address.row}`}
              {...address}
              left={address.column * TILE_SIZE - origin.x}
              top={address.row * TILE_SIZE - origin.y}
              reader={reader}
              onError={onError}
            />
          ))
        }
      />
    ));
}

interface TileProps extends TileAddress {
  left: number;
  top: number;
  reader: TileReader;
  onError: () => void;
}

const Tile = memo(function Tile({ level, column, row, left, top, reader, onError }: TileProps) {
  const [uri, setUri] = useState(() => reader.getCachedUri({ level, column, row }));
  useEffect(() => {
    if (uri !== undefined) return;
    const controller = new AbortController();
    reader.readUri({ level, column, row }, controller.signal).then((tileUri) => {
      if (!controller.signal.aborted) setUri(tileUri);
    }, onError);
    return () => controller.abort();
  }, [column, level, onError, reader, row, uri]);

  if (!uri) return null;
  return (
    <Image
      testID={`tile-${level}-${column}-${row}`}
      source={{ uri }}
      // A disk cache would record where the user has looked.
      cachePolicy="memory"
      contentFit="fill"
      accessibilityLabel=""
      style={[styles.tile, { left, top }]}
    />
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: TILE_SIZE + TILE_OVERLAP, height: TILE_SIZE + TILE_OVERLAP }
});
