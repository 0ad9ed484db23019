import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationAccess, LocationFix, LocationProvider } from '../location-provider';
import { createFixClock } from './fix-clock';

const TRACK_TASK_NAME = 'track-recording';

// Without `distanceInterval`, Android delivers a fix only every 50 m (high) or 100 m (balanced).
// At 0 a stationary user still receives fixes, so a missing fix always means a lost signal.
const WATCH_OPTIONS = {
  balanced: { accuracy: Location.Accuracy.Balanced, distanceInterval: 0, timeInterval: 3000 },
  high: { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: 1000 }
};
const RECORDING_INTERVAL_MS = 4000;

export function createDeviceLocationProvider(): LocationProvider {
  const fixClock = createFixClock();
  const toDeviceFixes = (locations: Location.LocationObject[]) =>
    toFixes(locations).map((fix) => ({ ...fix, timestamp: fixClock.toDeviceTime(fix.timestamp) }));
  let isPromptDeclined = false;

  return {
    getAccess: async () =>
      toAccess(await Location.getForegroundPermissionsAsync(), isPromptDeclined),
    async requestAccess() {
      const permission = await Location.requestForegroundPermissionsAsync();
      isPromptDeclined = !permission.granted;
      return toAccess(permission, isPromptDeclined);
    },
    async watchPosition(accuracy, onFix) {
      const calibrateClock = fixClock.createCalibrator();
      const subscription = await Location.watchPositionAsync(
        // Declining Android's network-location dialog would reject the request.
        { ...WATCH_OPTIONS[accuracy], mayShowUserSettingsDialog: false },
        (location) => {
          if (Platform.OS === 'android') calibrateClock(Math.round(location.timestamp));
          toDeviceFixes([location]).forEach((fix) => onFix(fix));
        }
      );
      return () => subscription.remove();
    },
    defineBackgroundTask(handleFixes) {
      defineTask<{ locations?: Location.LocationObject[] } | null>(
        TRACK_TASK_NAME,
        async ({ data, error }) => {
          // iOS reports a temporary signal loss as an error and keeps the updates running.
          if (!error) await handleFixes(toDeviceFixes(data?.locations ?? []));
        }
      );
    },
    startBackgroundUpdates,
    stopBackgroundUpdates
  };
}

async function startBackgroundUpdates({ title, body }: { title: string; body: string }) {
  if (isRunningInExpoGo()) return false;
  try {
    await Location.startLocationUpdatesAsync(TRACK_TASK_NAME, {
      ...WATCH_OPTIONS.high,
      timeInterval: RECORDING_INTERVAL_MS,
      deferredUpdatesInterval: RECORDING_INTERVAL_MS,
      activityType: Location.ActivityType.Fitness,
      // iOS would pause while the user stands at a find, and not resume in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body }
    });
    return true;
  } catch {
    return false;
  }
}

async function stopBackgroundUpdates() {
  if (await isTaskRegisteredAsync(TRACK_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TRACK_TASK_NAME);
  }
}

async function toAccess(
  permission: Location.LocationPermissionResponse,
  isPromptDeclined: boolean
): Promise<LocationAccess> {
  // iOS reports the permission as denied while Location Services are off, so they come first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (permission.android?.accuracy === 'coarse') return 'approximate';
  // Android reports an expired "Only this time" as denied, although it would prompt again.
  if (!permission.granted)
    return permission.canAskAgain && !isPromptDeclined ? 'undetermined' : 'denied';
  return permission.ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

/** Drops invalid fixes: iOS gives them a negative accuracy, Android an accuracy of 0. */
function toFixes(locations: Location.LocationObject[]): LocationFix[] {
  return locations.flatMap(({ coords: { latitude, longitude, accuracy }, timestamp }) =>
    accuracy !== null && accuracy > 0
      ? [{ lat: latitude, lon: longitude, accuracyM: accuracy, timestamp: Math.round(timestamp) }]
      : []
  );
}
