import type { Clock } from '@/shared/services';

/** Follows real time and can skip ahead, so that a simulated walk takes seconds. */
export function createFakeClock(): Clock & { advanceTime(durationMs: number): void } {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    }
  };
}
