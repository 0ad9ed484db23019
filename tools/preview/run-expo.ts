import { execFileSync } from 'node:child_process';

import type { Edition } from '@/shared/content';

/** Runs the Expo CLI for one edition, without network access, and returns its standard output. */
export function runExpo(edition: Edition, expoArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    env: { ...process.env, EXPO_PUBLIC_EDITION: edition, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  });
}
