import type { Services } from '@/shared/services';
import { createDeviceServices } from '@/shared/services/device';

import { createSamplePhotoSource } from './fakes/sample-photo-source';

export function createPhoneServices(): Services {
  const services = createDeviceServices();
  return {
    ...services,
    photoSource: services.photoSource ?? createSamplePhotoSource(services.fileStore)
  };
}
