import { existsSync, readFileSync } from 'node:fs';

import packageJson from '../../package.json';
import { runExpo } from '../preview/run-expo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE'
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription'
];

interface XmlElement {
  $: Record<string, string | undefined>;
}

interface ModResults {
  android: {
    manifest: { manifest: { 'uses-permission': XmlElement[]; application: XmlElement[] } };
  };
  ios: { infoPlist: Record<string, unknown> };
}

/** Compares the native configuration, after all config plugins, with what the app uses. */
export function findPermissionErrors(): string[] {
  const configJson = runExpo('lite', ['config', '--type', 'introspect', '--json']);
  const { android, ios } = (JSON.parse(configJson) as { _internal: { modResults: ModResults } })
    ._internal.modResults;
  const { manifest } = android.manifest;
  const application = manifest.application[0]?.$;
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  const comparisons: [name: string, received: unknown, expected: unknown][] = [
    [
      'Android permissions',
      mergePermissions(manifest['uses-permission']),
      EXPECTED_ANDROID_PERMISSIONS
    ],
    ['android:allowBackup', application?.['android:allowBackup'], 'false'],
    [
      'android:dataExtractionRules',
      application?.['android:dataExtractionRules'],
      '@xml/data_extraction_rules'
    ],
    ['iOS usage descriptions', usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS],
    ['UIBackgroundModes', ios.infoPlist.UIBackgroundModes, ['location']]
  ];
  return comparisons
    .filter(([, received, expected]) => String(received) !== String(expected))
    .map(([name, received, expected]) => `${name}: expected ${expected}, received ${received}`);
}

/** Introspection omits the libraries' own manifests, which Gradle merges into the app's. */
function mergePermissions(elements: XmlElement[]): string[] {
  const getName = ({ $ }: XmlElement) => $['android:name'] ?? '';
  const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  const libraryNames = Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)
    ])
    .map(([, name = '']) => name);
  return [...new Set([...elements.map(getName), ...libraryNames])]
    .filter((name) => !removedNames.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}
