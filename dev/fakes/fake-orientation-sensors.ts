import { getExpectedField } from '@/features/compass/model';
import { toRadians, type Coordinates } from '@/shared/geo';
import type { OrientationSample, OrientationSensors } from '@/shared/services';

import { FOREST_POSITION } from './fake-location-provider';

const DISTURBED_STRENGTH_FACTOR = 2;

/** A phone that lies face up in the field of the World Magnetic Model. */
export class FakeOrientationSensors implements OrientationSensors {
  hasMagnetometer = true;
  isDisturbed = false;
  /** Degrees from true north. */
  heading = 0;
  position: Coordinates = FOREST_POSITION;
  readonly watchers = new Set<(sample: OrientationSample) => void>();

  async isAvailable() {
    return this.hasMagnetometer;
  }

  watchOrientation(onSample: (sample: OrientationSample) => void) {
    this.watchers.add(onSample);
    this.emitSample();
    return () => void this.watchers.delete(onSample);
  }

  emitSample() {
    if (!this.hasMagnetometer || this.watchers.size === 0) return;
    const expectedField = getExpectedField(this.position, new Date());
    const strength =
      expectedField.strengthMicrotesla * (this.isDisturbed ? DISTURBED_STRENGTH_FACTOR : 1);
    const dip = toRadians(expectedField.inclination);
    const azimuth = toRadians(this.heading - expectedField.declination);
    const field = {
      x: -strength * Math.cos(dip) * Math.sin(azimuth),
      y: strength * Math.cos(dip) * Math.cos(azimuth),
      z: -strength * Math.sin(dip)
    };
    for (const onSample of this.watchers) onSample({ field, up: { x: 0, y: 0, z: 1 } });
  }
}
