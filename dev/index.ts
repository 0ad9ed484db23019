import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app';
import { registerTrackTask } from '@/features/track-recording/model';

import { content } from '../edition-content';
import { createPhoneServices } from './phone-services';
import { createPreviewServices } from './preview-services';
import { startSensorSimulation } from './simulator/simulated-walker';
import { withSimulator } from './simulator/SimulatorPanel';

const previewServices = Platform.OS === 'web' ? createPreviewServices() : undefined;
const services = previewServices ?? createPhoneServices();
registerTrackTask(services);
if (previewServices) startSensorSimulation(previewServices);

const App = createApp(services, content);
registerRootComponent(
  previewServices ? withSimulator(App, { services: previewServices, content }) : App
);
