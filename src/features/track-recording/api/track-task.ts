import type { Settings } from '@/entities/settings/model';
import { getUserDatabase, readStoredValue } from '@/shared/database';
import { createValueStore, memoizeByObject, type ValueStore } from '@/shared/lib';
import type { LocationFix, LocationProvider, Services } from '@/shared/services';

import { appendFixes, type RecordingChange } from './recording-repository';

type WriteResult = RecordingChange | 'failed' | null;

/** Tells the screens, when the app has any, about each write of the task. */
export const getWriteResultStore = memoizeByObject<LocationProvider, ValueStore<WriteResult>>(() =>
  createValueStore<WriteResult>(null)
);

/** Stops the background updates when no track is in progress or location is off. */
export async function recordFixes(services: Services, fixes: LocationFix[]): Promise<void> {
  const result = await getUserDatabase(services)
    .write(async (orm) => {
      const settings = await readStoredValue<Settings>(orm, 'settings');
      return settings?.locationEnabled === false ? null : appendFixes(orm, services, fixes);
    })
    .catch(() => 'failed' as const);
  getWriteResultStore(services.locationProvider).setValue(result);
  if (result === null) await services.locationProvider.stopBackgroundUpdates();
}

/** Call at module scope in each entry point. The task uses neither React nor Redux. */
export function registerTrackTask(services: Services): void {
  services.locationProvider.defineBackgroundTask((fixes) => recordFixes(services, fixes));
}
