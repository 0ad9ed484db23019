/** In device axes: x to the right of the screen, y towards its top edge, z out of it. */
type SensorVector = Record<'x' | 'y' | 'z', number>;

export interface OrientationSample {
  /** Magnetic field in µT. */
  field: SensorVector;
  /** Points away from the ground on every platform: z is +1 when the phone lies face up. */
  up: SensorVector;
}

export interface OrientationSensors {
  /** Whether the phone has both a magnetometer and an accelerometer. */
  isAvailable(): Promise<boolean>;
  /** Returns the unsubscribe function. */
  watchOrientation(onSample: (sample: OrientationSample) => void): () => void;
}
