import type { LocationAccuracy, LocationFix, LocationProvider } from '@/shared/services';

export const GOOD_ACCURACY_M = 25;
const ESCALATION_TIMEOUT_MS = 10_000;

/**
 * Returns the unsubscribe function at once. A balanced watch becomes high after 10 s without a
 * fix within 25 m. A watch that the platform rejects delivers nothing; the caller reports that
 * through the location access or as a missing fix.
 */
export function watchFixes(
  provider: LocationProvider,
  accuracy: LocationAccuracy,
  onFix: (fix: LocationFix) => void
): () => void {
  let isStopped = false;
  let escalationTimer: ReturnType<typeof setTimeout> | undefined;
  let stopEscalatedWatch: (() => void) | undefined;

  function restartEscalationTimer() {
    if (accuracy === 'high') return;
    clearTimeout(escalationTimer);
    escalationTimer = setTimeout(() => {
      stopWatch();
      stopEscalatedWatch = watchFixes(provider, 'high', onFix);
    }, ESCALATION_TIMEOUT_MS);
  }

  function stopWatch() {
    isStopped = true;
    clearTimeout(escalationTimer);
    void subscription.then((unsubscribe) => unsubscribe?.());
  }

  restartEscalationTimer();
  const subscription = provider
    .watchPosition(accuracy, (fix) => {
      if (isStopped) return;
      if (fix.accuracyM <= GOOD_ACCURACY_M) restartEscalationTimer();
      onFix(fix);
    })
    .catch(() => undefined);

  return () => {
    if (!isStopped) stopWatch();
    stopEscalatedWatch?.();
    stopEscalatedWatch = undefined;
  };
}
