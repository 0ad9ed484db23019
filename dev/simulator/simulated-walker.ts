import { getDestinationPoint, getInitialBearing, normalizeAngle } from '@/shared/geo';
import type { Coordinates } from '@/shared/geo';

import { FOREST_POSITION } from '../fakes/fake-location-provider';
import { STEP_DURATION_MS } from '../fakes/forest-loop';
import type { SimulatorSectionProps } from './section-props';

type PreviewServices = SimulatorSectionProps['services'];

const FIX_INTERVAL_MS = 1000;
const SAMPLE_INTERVAL_MS = 100;
const STEP_DELAY_MS = 120;

/** Makes the fakes emit continuously, as a phone does. */
export function startSensorSimulation({ locationProvider, orientationSensors }: PreviewServices) {
  setInterval(() => void locationProvider.emitFix(), FIX_INTERVAL_MS);
  setInterval(() => orientationSensors.emitSample(), SAMPLE_INTERVAL_MS);
}

export async function movePhone(services: PreviewServices, coordinates: Coordinates) {
  services.orientationSensors.position = coordinates;
  await services.locationProvider.emitFix({ ...FOREST_POSITION, ...coordinates });
}

export function turnPhone({ orientationSensors }: PreviewServices, degrees: number) {
  orientationSensors.heading = normalizeAngle(orientationSensors.heading + degrees);
}

/** Skips the clock ahead at each step, so that the fixes have a walking speed. */
export async function walkRoute(services: PreviewServices, route: Coordinates[]) {
  const { clock, orientationSensors } = services;
  for (const point of route) {
    orientationSensors.heading = getInitialBearing(orientationSensors.position, point);
    clock.advanceTime(STEP_DURATION_MS);
    await movePhone(services, point);
    await new Promise((resolve) => setTimeout(resolve, STEP_DELAY_MS));
  }
}

export function walkAhead(services: PreviewServices, distanceM: number) {
  const { position, heading } = services.orientationSensors;
  return walkRoute(services, [getDestinationPoint(position, heading, distanceM)]);
}
