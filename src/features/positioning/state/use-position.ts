import { useEffect, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { useSharedValue } from 'react-native-reanimated';

import { selectSettings } from '@/entities/settings';
import { createValueStore, memoizeByObject, type ValueStore } from '@/shared/lib';
import type { LocationAccuracy, LocationFix, LocationProvider } from '@/shared/services';
import { useDependencies } from '@/shared/store';

import { watchFixes } from '../model';
import { useLocationStatus } from './use-location-status';
import { useIsScreenVisible } from './use-visibility';

const MAX_FIX_AGE_MS = 30_000;
const AGE_CHECK_INTERVAL_MS = 2000;

interface Position extends LocationFix {
  isStale: boolean;
}

const getPositionStore = memoizeByObject<LocationProvider, ValueStore<Position | null>>(() =>
  createValueStore<Position | null>(null)
);

export function usePositionStore() {
  return getPositionStore(useDependencies().services.locationProvider);
}

/** Feeds `usePosition` while the screen is visible. The caller does not render on a fix. */
export function usePositionWatch(accuracy: LocationAccuracy, isEnabled = true) {
  const { locationProvider, clock } = useDependencies().services;
  const store = usePositionStore();
  const isActive = useIsScreenVisible() && isEnabled;
  const status = useLocationStatus(isActive);

  useEffect(() => {
    if (status === 'off') return store.setValue(null);
    if (!isActive) return;
    const isStale = (fix: LocationFix) => clock.getTime() - fix.timestamp > MAX_FIX_AGE_MS;
    const checkAge = () => {
      const position = store.getValue();
      if (position?.isStale === false && isStale(position)) {
        store.setValue({ ...position, isStale: true });
      }
    };
    const publishFix = (fix: LocationFix) => {
      // A new watch can start with a cached fix that is older than the current one.
      if (isStale(fix) && fix.timestamp < (store.getValue()?.timestamp ?? 0)) return;
      store.setValue({ ...fix, isStale: isStale(fix) });
    };
    checkAge();
    const timer = setInterval(checkAge, AGE_CHECK_INTERVAL_MS);
    const stopWatch =
      status === 'granted' ? watchFixes(locationProvider, accuracy, publishFix) : undefined;
    return () => {
      clearInterval(timer);
      stopWatch?.();
    };
  }, [accuracy, clock, isActive, locationProvider, status, store]);

  return status;
}

/** Renders the caller only when the result of `select` changes. It must not create an object. */
export function usePositionSelector<Result>(select: (position: Position | null) => Result): Result {
  const store = usePositionStore();
  const { locationEnabled } = useSelector(selectSettings);
  return useSyncExternalStore(store.subscribe, () =>
    select(locationEnabled ? store.getValue() : null)
  );
}

/** The last known position. Renders the caller on every fix, so keep it in small components. */
export function usePosition(): Position | null {
  return usePositionSelector((position) => position);
}

export function useSharedPosition() {
  const store = usePositionStore();
  const sharedPosition = useSharedValue<Omit<LocationFix, 'timestamp'> | null>(null);
  useEffect(() => {
    const copyPosition = () => sharedPosition.set(store.getValue());
    copyPosition();
    return store.subscribe(copyPosition);
  }, [sharedPosition, store]);
  return sharedPosition;
}
