import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { acquireBestFix, selectLocationStatus } from '@/features/positioning';
import type { LocationFix } from '@/shared/services';
import { useDependencies } from '@/shared/store';

interface Progress {
  bestFix: LocationFix | null;
  isComplete: boolean;
}

const INITIAL_PROGRESS: Progress = { bestFix: null, isComplete: false };

/** Acquires the position of the moment at which the form opened, while the user fills it in. */
export function useFixAcquisition(isEnabled: boolean) {
  const { services } = useDependencies();
  const isGranted = useSelector(selectLocationStatus) === 'granted';
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [attemptCount, setAttemptCount] = useState(0);
  const result = useRef<Promise<LocationFix | null>>(null);

  useEffect(() => {
    if (!isEnabled || !isGranted) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (bestFix: LocationFix) => setProgress({ bestFix, isComplete: false });
    result.current = acquireBestFix(services, { signal, onProgress });
    void result.current.then((bestFix) => {
      if (!signal.aborted) setProgress({ bestFix, isComplete: true });
    });
    return () => controller.abort();
  }, [attemptCount, isEnabled, isGranted, services]);

  return {
    ...progress,
    isGranted,
    waitForFix: async () => result.current,
    restartAcquisition() {
      setProgress(INITIAL_PROGRESS);
      setAttemptCount(attemptCount + 1);
    }
  };
}

export type FixAcquisition = ReturnType<typeof useFixAcquisition>;
