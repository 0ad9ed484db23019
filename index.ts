import { registerRootComponent } from 'expo';

import { createApp } from '@/app';
import { createDeviceServices } from '@/shared/services/device';

import { content } from './edition-content';

const services = createDeviceServices();

registerRootComponent(createApp(services, content));
