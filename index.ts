import { registerRootComponent } from 'expo';

import { createApp } from '@/app';
import { registerTrackTask } from '@/features/track-recording/model';
import { createDeviceServices } from '@/shared/services/device';

import { content } from './edition-content';

const services = createDeviceServices();
registerTrackTask(services);

registerRootComponent(createApp(services, content));
