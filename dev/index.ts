import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app';

import { content } from '../edition-content';
import { createPhoneServices } from './phone-services';
import { createPreviewServices } from './preview-services';

const services = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();

registerRootComponent(createApp(services, content));
