import type { Services } from '@/shared/services';
import { createDeviceServices } from '@/shared/services/device';

export function createPhoneServices(): Services {
  return {
    ...createDeviceServices()
  };
}
