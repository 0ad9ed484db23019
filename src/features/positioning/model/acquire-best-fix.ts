import type { LocationFix, Services } from '@/shared/services';

import { watchFixes } from './watch-fixes';

const TARGET_ACCURACY_M = 10;
const ACQUISITION_TIMEOUT_MS = 15_000;

interface AcquisitionOptions {
  signal: AbortSignal;
  /** Called with each fix that is better than those before it. */
  onProgress?: (fix: LocationFix) => void;
}

/**
 * Resolves to the first new fix within 10 m or, on timeout, to the best one. Resolves to null
 * without a fix and when `signal` aborts.
 */
export function acquireBestFix(
  { locationProvider, clock }: Pick<Services, 'locationProvider' | 'clock'>,
  { signal, onProgress }: AcquisitionOptions
): Promise<LocationFix | null> {
  const startTime = clock.getTime();
  let bestFix: LocationFix | null = null;
  let stopWatch: () => void;
  let timer: ReturnType<typeof setTimeout>;

  return new Promise<LocationFix | null>((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
    timer = setTimeout(() => resolve(bestFix), ACQUISITION_TIMEOUT_MS);
    stopWatch = watchFixes(locationProvider, 'high', (fix) => {
      // An earlier fix is cached. A later one follows a suspension of the app, and the timer with
      // it. Both were taken somewhere else.
      const elapsedMs = fix.timestamp - startTime;
      if (elapsedMs < 0 || elapsedMs > ACQUISITION_TIMEOUT_MS) return;
      if (bestFix && fix.accuracyM >= bestFix.accuracyM) return;
      bestFix = fix;
      onProgress?.(fix);
      if (fix.accuracyM <= TARGET_ACCURACY_M) resolve(fix);
    });
  }).finally(() => {
    clearTimeout(timer);
    stopWatch();
  });
}
