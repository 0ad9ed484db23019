import type {
  Clock,
  LocationAccess,
  LocationAccuracy,
  LocationFix,
  LocationProvider
} from '@/shared/services';

type SimulatedPosition = Omit<LocationFix, 'timestamp'>;

export const FOREST_POSITION: SimulatedPosition = { lat: 49.3701, lon: 2.9052, accuracyM: 6 };

export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = 'undetermined';
  /** The user's reply to the system prompt. */
  accessAfterRequest: LocationAccess = 'granted';
  /** Null simulates a missing signal. */
  position: SimulatedPosition | null = FOREST_POSITION;
  isBackgroundAllowed = true;
  isBackgroundRunning = false;
  /** Counts the calls that would reach the platform's location API. */
  callCount = 0;
  readonly watchers = new Map<(fix: LocationFix) => void, LocationAccuracy>();
  private handleBackgroundFixes?: (fixes: LocationFix[]) => Promise<void>;

  constructor(private readonly clock: Clock) {}

  async getAccess() {
    this.callCount += 1;
    return this.access;
  }

  async requestAccess() {
    if (this.access === 'undetermined') this.access = this.accessAfterRequest;
    return this.getAccess();
  }

  async watchPosition(accuracy: LocationAccuracy, onFix: (fix: LocationFix) => void) {
    this.callCount += 1;
    if (this.access !== 'granted') throw new Error(`access must be granted, is ${this.access}`);
    this.watchers.set(onFix, accuracy);
    if (this.position) onFix({ ...this.position, timestamp: this.clock.getTime() });
    return () => void this.watchers.delete(onFix);
  }

  defineBackgroundTask(handleFixes: (fixes: LocationFix[]) => Promise<void>) {
    this.handleBackgroundFixes = handleFixes;
  }

  async startBackgroundUpdates() {
    this.callCount += 1;
    this.isBackgroundRunning = this.isBackgroundAllowed;
    return this.isBackgroundRunning;
  }

  async stopBackgroundUpdates() {
    if (this.isBackgroundRunning) this.callCount += 1;
    this.isBackgroundRunning = false;
  }

  /** Moves the phone and delivers the fix to the watchers and to the background task. */
  async emitFix(position = this.position, timestamp = this.clock.getTime()) {
    this.position = position;
    if (!position || this.access !== 'granted') return;
    const fix = { ...position, timestamp };
    for (const onFix of [...this.watchers.keys()]) onFix(fix);
    if (this.isBackgroundRunning) await this.handleBackgroundFixes?.([fix]);
  }
}
