/** Covers the latency of a new fix. */
const TOLERANCE_MS = 3000;

/**
 * Android can stamp a fix with satellite time, which differs from a clock that was set manually.
 * Every fix would then look cached, so the difference is measured on new fixes and removed.
 */
export function createFixClock() {
  let offsetMs = 0;
  return {
    toDeviceTime: (timestamp: number) => timestamp + offsetMs,
    /** Returns a function to call with each timestamp of one watch, whose first fix can be cached. */
    createCalibrator() {
      let previousTimestamp: number | undefined;
      return (timestamp: number) => {
        if (previousTimestamp !== undefined && timestamp !== previousTimestamp) {
          const differenceMs = Date.now() - timestamp;
          offsetMs = Math.abs(differenceMs) > TOLERANCE_MS ? differenceMs : 0;
        }
        previousTimestamp = timestamp;
      };
    }
  };
}
