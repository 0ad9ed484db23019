import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePois } from '@/entities/poi';
import { CompassView, useCompass } from '@/features/compass';
import { changeGuidance, useTarget, useVisibleTrackSegments } from '@/features/guidance';
import { usePoiFormSheet } from '@/features/poi-marking';
import { usePositionWatch, useSharedPosition } from '@/features/positioning';
import type { Coordinates } from '@/shared/geo';
import { useAppDispatch } from '@/shared/store';
import { createStylesHook } from '@/shared/theme';

import { ControlPanel } from './ControlPanel';
import { TopBar } from './TopBar';
import { useNavigateView } from './use-navigate-view';

/** Renders on no fix and no sensor sample: they reach the map through shared values. */
export function NavigateScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const pois = usePois();
  const target = useTarget();
  const trackSegments = useVisibleTrackSegments();
  const status = usePositionWatch(target ? 'high' : 'balanced');
  const position = useSharedPosition();
  const compass = useCompass();
  const { view, setView, isOutsideMap } = useNavigateView();
  const { openPoiForm, poiFormSheet } = usePoiFormSheet();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);

  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  const selectPoi = useCallback(
    (poiId: string) => dispatch(changeGuidance({ target: { poiId } })),
    [dispatch]
  );
  const markCoordinates = useCallback(
    (coordinates: Coordinates) => openPoiForm({ source: 'coordinates', coordinates }),
    [openPoiForm]
  );

  return (
    <View testID="navigate-screen" style={styles.screen}>
      {view === 'map' && <View style={StyleSheet.absoluteFill}></View>}
      <TopBar view={view} onChangeView={setView} onHeightChange={setTop} />
      {view === 'compass' ? (
        <CompassView
          compass={compass}
          points={pois}
          target={target}
          trackSegments={trackSegments}
        />
      ) : (
        <View style={styles.mapWindow} />
      )}
      <ControlPanel
        compass={compass}
        isGranted={status === 'granted'}
        isCoverageHintShown={isOutsideMap && (view === 'map' || !target)}
        onOpenPoiForm={openPoiForm}
        onHeightChange={setBottom}
      />
      {poiFormSheet}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  mapWindow: { flex: 1, pointerEvents: 'none' }
}));
