import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { openDeviceDatabase } from './open-device-database';

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    clock: { getTime: Date.now },
    createId: randomUUID
  };
}
