import { existsSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ManifestEntry } from '@/shared/services/photo-source';

import { readManifest } from '../illustrations/commands/manifest';

export function getPicturePath(outputDirectory: string, remoteKey: string): string {
  return path.join(outputDirectory, `${remoteKey}.jpg`);
}

/** Maps the `remoteKey` of each completely written picture to a hash of its inputs. */
export function getHashesPath(outputDirectory: string): string {
  return path.join(outputDirectory, 'input-hashes.json');
}

/** Lists the pictures of earlier runs too, so that a species filter does not unpublish them. */
export function writeSiteManifest(outputDirectory: string): ManifestEntry[] {
  const entries = Object.keys(readManifest(getHashesPath(outputDirectory))).flatMap((remoteKey) => {
    const picturePath = getPicturePath(outputDirectory, remoteKey);
    return existsSync(picturePath) ? [{ remoteKey, bytes: statSync(picturePath).size }] : [];
  });
  writeFileSync(path.join(outputDirectory, 'manifest.json'), `${JSON.stringify(entries)}\n`);
  return entries;
}
