import type { Coordinates } from '@/shared/geo';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Unix milliseconds of the measurement, which for a cached fix is in the past. */
  timestamp: number;
}

export type LocationAccess =
  'undetermined' | 'denied' | 'approximate' | 'servicesDisabled' | 'granted';

export type LocationAccuracy = 'balanced' | 'high';

/** Uses the foreground permission only. */
export interface LocationProvider {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Delivers fixes while the app is in the foreground. Resolves to the unsubscribe function. */
  watchPosition(accuracy: LocationAccuracy, onFix: (fix: LocationFix) => void): Promise<() => void>;
  /** Must be called at module scope: the system can start the process only to deliver fixes. */
  defineBackgroundTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void;
  /** Resolves to false where the platform refuses updates with the screen locked. */
  startBackgroundUpdates(notification: { title: string; body: string }): Promise<boolean>;
  /** Resolves when no updates are running. */
  stopBackgroundUpdates(): Promise<void>;
}
