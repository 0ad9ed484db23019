import type { ExpoConfig } from 'expo/config';

const isFullEdition = process.env.EXPO_PUBLIC_EDITION === 'full';
const applicationId = isFullEdition ? 'app.boletarium.full' : 'app.boletarium.lite';

const config: ExpoConfig = {
  name: isFullEdition ? 'Boletarium Full' : 'Boletarium',
  slug: isFullEdition ? 'boletarium-full' : 'boletarium',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: { package: applicationId, allowBackup: false }
};

export default config;
