import { randomUUID } from 'expo-crypto';

import { openDeviceDatabase } from '@/shared/services/device/open-device-database';

/** The browser preview keeps real expo-sqlite and fakes what a browser lacks. */
export function createPreviewServices() {
  return {
    openDatabase: openDeviceDatabase,
    clock: { getTime: Date.now },
    createId: randomUUID
  };
}
