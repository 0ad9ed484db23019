import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { POI_KIND_ICONS, type Poi } from '@/entities/poi';
import { SpeciesThumbnail } from '@/entities/species';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { radii, sizes } from '@/shared/theme';
import { AppText, MushroomGlyph } from '@/shared/ui';

import { getWorldSize } from '../model/viewport';
import { roundZoom, type Camera, type Viewport } from '../state/camera';
import type { Marker } from '../state/use-markers';
import { MAP_COLORS } from './map-colors';
import { MapPlane } from './MapPlane';

const MARKER_SIZE = sizes.touchTarget;

const SELECTED_SCALE = 1.2;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface MarkerLayerProps {
  camera: Camera;
  viewport: Viewport;
  markers: Marker[];
  selectedPoiId?: string;
  /** Called for screen readers. Touches are resolved by the map, so a pan can start on a marker. */
  onActivate: (marker: Marker) => void;
}

export function MarkerLayer({
  camera,
  viewport: { level, pose },
  markers,
  selectedPoiId,
  onActivate
}: MarkerLayerProps) {
  const { t } = useTranslation('map');
  const worldSize = getWorldSize(level);
  // Cancels the scale of the plane to within 9%, which costs less than an animation per marker.
  const scale = 2 ** (level - roundZoom(pose.zoom));
  return (
    <MapPlane
      key={level}
      camera={camera}
      level={level}
      center={pose}
      renderContent={(origin) =>
        markers.map((marker) => (
          <MarkerView
            key={marker.members[0].poi.id}
            marker={marker}
            left={marker.x * worldSize - origin.x - MARKER_SIZE / 2}
            top={marker.y * worldSize - origin.y - MARKER_SIZE / 2}
            scale={scale}
            t={t}
            isSelected={marker.members[0].poi.id === selectedPoiId}
            onActivate={onActivate}
          />
        ))
      }
    />
  );
}

interface MarkerViewProps extends Pick<MarkerLayerProps, 'onActivate'> {
  marker: Marker;
  left: number;
  top: number;
  scale: number;
  t: TFunction<'map'>;
  isSelected: boolean;
}

const MarkerView = memo(function MarkerView(props: MarkerViewProps) {
  const { marker, left, top, scale, t, isSelected, onActivate } = props;
  const { poi } = marker.members[0];
  const count = marker.members.length;
  const scaleStyle = { transform: [{ scale: isSelected ? scale * SELECTED_SCALE : scale }] };
  return (
    <View
      testID={count > 1 ? 'map-cluster' : 'map-marker'}
      accessible
      role="button"
      aria-label={count > 1 ? t('cluster', { count }) : poi.name}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(marker)}
      style={[
        styles.marker,
        count > 1 && styles.cluster,
        isSelected && styles.selected,
        { left, top },
        scaleStyle
      ]}
    >
      {count > 1 ? (
        <AppText variant="captionStrong" maxFontSizeMultiplier={1} style={styles.count}>
          {count}
        </AppText>
      ) : (
        <MarkerPicture poi={poi} />
      )}
    </View>
  );
});

function MarkerPicture({ poi }: { poi: Poi }) {
  const species = useCatalog().findSpecies(poi.speciesIds[0] ?? '');
  if (species) return <SpeciesThumbnail species={species} style={styles.picture} />;
  const Glyph = poi.kind === 'find' ? MushroomGlyph : POI_KIND_ICONS[poi.kind];
  return (
    <View style={[styles.picture, poi.kind === 'find' ? styles.findIcon : styles.returnIcon]}>
      <Glyph size={20} color={MAP_COLORS.onAccent} />
    </View>
  );
}

const centered = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.full
} as const;

const styles = StyleSheet.create({
  marker: {
    ...centered,
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1,
    borderColor: MAP_COLORS.scrim,
    backgroundColor: MAP_COLORS.surface
  },
  cluster: { borderWidth: 2, borderColor: MAP_COLORS.accent, backgroundColor: MAP_COLORS.brand },
  selected: { borderWidth: 3, borderColor: MAP_COLORS.danger },
  count: { color: MAP_COLORS.textPrimary },
  picture: { ...centered, width: MARKER_SIZE - 8, height: MARKER_SIZE - 8 },
  findIcon: { backgroundColor: MAP_COLORS.accent },
  returnIcon: { backgroundColor: MAP_COLORS.textPrimary }
});
