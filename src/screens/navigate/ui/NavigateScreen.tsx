import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePois } from '@/entities/poi';
import { CompassView, useCompass } from '@/features/compass';
import { changeGuidance, useTarget, useVisibleTrackSegments } from '@/features/guidance';
import { usePoiFormSheet } from '@/features/poi-marking';
import { usePositionWatch, useSharedPosition } from '@/features/positioning';
import type { Coordinates } from '@/shared/geo';
import { useAppDispatch } from '@/shared/store';
import { createStylesHook } from '@/shared/theme';

import { ControlPanel } from './ControlPanel';
import { NavigateMap } from './NavigateMap';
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

  const controlPanel = (
    <ControlPanel
      compass={compass}
      isOverMap={view === 'map'}
      isGranted={status === 'granted'}
      isCoverageHintShown={isOutsideMap && (view === 'map' || !target)}
      onOpenPoiForm={openPoiForm}
      onHeightChange={setBottom}
    />
  );

  return (
    <View testID="navigate-screen" style={styles.screen}>
      {view === 'map' && (
        <View style={StyleSheet.absoluteFill}>
          <NavigateMap
            position={position}
            heading={compass.heading}
            pois={pois}
            trackSegments={trackSegments}
            insets={insets}
            onSelectPoi={selectPoi}
            onLongPress={markCoordinates}
          />
        </View>
      )}
      <TopBar view={view} onChangeView={setView} onHeightChange={setTop} />
      {view === 'compass' ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.compassPage}>
          <CompassView
            compass={compass}
            points={pois}
            target={target}
            trackSegments={trackSegments}
          />
          {controlPanel}
        </ScrollView>
      ) : (
        <>
          <View style={styles.mapWindow} />
          {controlPanel}
        </>
      )}
      {poiFormSheet}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  compassPage: { flexGrow: 1 },
  mapWindow: { flex: 1, pointerEvents: 'none' }
}));
