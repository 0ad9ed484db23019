import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { createValueStore, memoizeByObject, type ValueStore } from '@/shared/lib';
import { useDependencies, type Dependencies } from '@/shared/store';

import type { TileCoverage } from '../model/tile-source';

const getRequestStore = memoizeByObject<Dependencies, ValueStore<TileCoverage | null>>(() =>
  createValueStore<TileCoverage | null>(null)
);

/** The map that another screen asked to show. `TileMap` clears it once the camera has moved. */
export function useSourceRequest() {
  const store = getRequestStore(useDependencies());
  return {
    requestedSource: useSyncExternalStore(store.subscribe, store.getValue),
    setRequestedSource: store.setValue
  };
}

/** Returns a function that opens the Navigate tab on the area of a map. */
export function useShowSource() {
  const navigation = useNavigation();
  const store = getRequestStore(useDependencies());
  return (source: TileCoverage) => {
    store.setValue(source);
    navigation.navigate('Tabs', { screen: 'Navigate' }, { pop: true });
  };
}
