import { act, screen, waitFor } from '@testing-library/react-native';

import { getUserDatabase, readStoredValue, writeStoredValue } from '@/shared/database';
import { getDestinationPoint } from '@/shared/geo';

import { FOREST_POSITION } from '../../dev/fakes/fake-location-provider';
import { pressByTestId, renderApp } from './render-app';
import { createTestServices } from './test-services';

export function createServicesWithAccess(access = 'granted') {
  const services = createTestServices();
  services.locationProvider.access = access;
  return services;
}

export function storeSettings(services, changes) {
  return getUserDatabase(services).write(async (orm) => {
    const settings = await readStoredValue<object>(orm, 'settings');
    await writeStoredValue(orm, 'settings', { ...settings, ...changes });
  });
}

export async function openNavigate(services = createServicesWithAccess()) {
  await storeSettings(services, { units: 'metric' });
  const app = await renderApp({ services });
  await pressByTestId('tab-Navigate');
  return app;
}

/** Walks for `seconds` to the point `distanceM` north of `FOREST_POSITION`. */
export async function walkNorthTo({ clock, locationProvider }, distanceM: number, seconds = 60) {
  clock.advanceTime(seconds * 1000);
  const position = { ...FOREST_POSITION, ...getDestinationPoint(FOREST_POSITION, 0, distanceM) };
  await act(() => locationProvider.emitFix(position));
}

export async function savePoiForm() {
  await pressByTestId('save-poi');
  await waitFor(() => expect(screen.queryByTestId('poi-form')).toBeNull());
}

export async function startTrack(services) {
  await pressByTestId('start-track');
  await waitFor(() => expect(services.locationProvider.isBackgroundRunning).toBe(true));
  await walkNorthTo(services, 0, 1);
}

export async function expectText(testId: string, expectedText: string | RegExp) {
  await waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(expectedText));
}
