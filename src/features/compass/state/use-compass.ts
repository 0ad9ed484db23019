import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useIsScreenVisible, usePositionStore } from '@/features/positioning';
import { createValueStore, type ValueStore } from '@/shared/lib';
import { useDependencies } from '@/shared/store';
import { MOTION_DURATION_MS } from '@/shared/theme';

import { createHeadingEstimator, type HeadingEstimate } from '../model/heading-estimator';
import { unwrapHeading } from '../model';

const ROTATION_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.linear };

export interface Compass {
  /** Degrees in [0, 360); null without a magnetometer and before the first sample. */
  heading: SharedValue<number | null>;
  /** The heading as a continuous, animated angle. It stays at 0, north up, without a heading. */
  rotation: SharedValue<number>;
  estimateStore: ValueStore<HeadingEstimate | 'unavailable' | null>;
}

/** Runs the sensors while the screen is visible. The caller does not render on a sample. */
export function useCompass(): Compass {
  const { orientationSensors, clock } = useDependencies().services;
  const positionStore = usePositionStore();
  const isVisible = useIsScreenVisible();
  const heading = useSharedValue<number | null>(null);
  const rotation = useSharedValue(0);
  const [estimateStore] = useState<Compass['estimateStore']>(() => createValueStore(null));

  useEffect(() => {
    if (!isVisible) return;
    const estimateHeading = createHeadingEstimator();
    let targetRotation: number | undefined;
    let isCanceled = false;
    let stopWatch: (() => void) | undefined;

    function startWatch(isAvailable: boolean) {
      if (isCanceled) return;
      if (!isAvailable) {
        heading.set(null);
        rotation.set(0);
        return estimateStore.setValue('unavailable');
      }
      stopWatch = orientationSensors.watchOrientation((sample) => {
        const estimate = estimateHeading(sample, positionStore.getValue(), clock.getTime());
        if (!estimate) return;
        const isFirstSample = targetRotation === undefined;
        targetRotation = unwrapHeading(targetRotation ?? 0, estimate.heading);
        heading.set(estimate.heading);
        rotation.set(isFirstSample ? targetRotation : withTiming(targetRotation, ROTATION_TIMING));
        estimateStore.setValue(estimate);
      });
    }

    orientationSensors.isAvailable().then(startWatch, () => startWatch(false));
    return () => {
      isCanceled = true;
      stopWatch?.();
    };
  }, [clock, estimateStore, heading, isVisible, orientationSensors, positionStore, rotation]);

  return useMemo(() => ({ heading, rotation, estimateStore }), [heading, rotation, estimateStore]);
}

/** Renders the caller only when the primitive that `select` returns changes. */
export function useHeadingSelector<Result>(
  { estimateStore }: Compass,
  select: (estimate: HeadingEstimate) => Result
): Result | undefined {
  return useSyncExternalStore(estimateStore.subscribe, () => {
    const estimate = estimateStore.getValue();
    return estimate === null || estimate === 'unavailable' ? undefined : select(estimate);
  });
}

export function useIsCompassUnavailable({ estimateStore }: Compass): boolean {
  return useSyncExternalStore(
    estimateStore.subscribe,
    () => estimateStore.getValue() === 'unavailable'
  );
}
