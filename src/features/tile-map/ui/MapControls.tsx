import Layers from 'lucide-react-native/icons/layers';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useTranslation } from '@/shared/i18n';
import { createStylesHook, radii, spacing } from '@/shared/theme';
import { AppText, IconButton } from '@/shared/ui';

import type { TileSource } from '../model/tile-source';
import type { MapFrame } from '../model/viewport';
import { CompassRose } from './CompassRose';
import { LegendSheet } from './LegendSheet';

/** In dp of uncovered height. Below these, the column of controls would not fit. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 270;
const MIN_HEIGHT_FOR_ROSE = 165;

interface MapButtonsProps {
  frame: MapFrame;
  source: TileSource;
  heading: SharedValue<number | null>;
  isFollowing: boolean;
  onZoom: (zoomChange: number) => void;
  onRecenter: () => void;
}

export const MapButtons = memo(function MapButtons({
  frame,
  source,
  heading,
  isFollowing,
  onZoom,
  onRecenter
}: MapButtonsProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const { top, bottom } = frame;
  const height = frame.height - top - bottom;
  return (
    <View style={[styles.buttons, { top, bottom }]}>
      {height >= MIN_HEIGHT_FOR_ROSE && <CompassRose heading={heading} />}
      <IconButton
        testID="map-legend"
        icon={Layers}
        label={t('legend.title')}
        onPress={() => setIsLegendOpen(true)}
        style={styles.control}
      />
      <View style={styles.lowerButtons}>
        {height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
          <View style={styles.control}>
            <IconButton
              testID="map-zoom-in"
              icon={Plus}
              fill="none"
              label={t('zoomIn')}
              onPress={() => onZoom(1)}
            />
            <IconButton
              testID="map-zoom-out"
              icon={Minus}
              fill="none"
              label={t('zoomOut')}
              onPress={() => onZoom(-1)}
            />
          </View>
        )}
        <IconButton
          testID="map-recenter"
          icon={isFollowing ? LocateFixed : Locate}
          color={isFollowing ? 'position' : undefined}
          label={t(isFollowing ? 'following' : 'recenter')}
          onPress={onRecenter}
          style={styles.control}
        />
      </View>
      <LegendSheet isOpen={isLegendOpen} source={source} onClose={() => setIsLegendOpen(false)} />
    </View>
  );
});

/** `children` stand above the attribution, in the lower left corner. */
export function MapCaptions({
  bottom,
  source,
  children
}: {
  bottom: number;
  source: TileSource;
  children: ReactNode;
}) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const attribution = source.path ? source.attribution : t('attribution');
  return (
    <View style={[styles.captions, { bottom }]}>
      {children}
      {attribution !== '' && (
        <AppText
          testID="map-attribution"
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={styles.attribution}
        >
          {attribution}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none'
  },
  lowerButtons: { marginTop: 'auto', gap: spacing.sm, pointerEvents: 'box-none' },
  control: {
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`
  },
  captions: {
    position: 'absolute',
    left: spacing.md,
    right: 68,
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none'
  },
  attribution: {
    fontSize: 11,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    pointerEvents: 'none'
  }
}));
