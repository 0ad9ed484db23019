import { readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { Edition } from '@/shared/content';

import { runExpo } from '../preview/run-expo';

const PLATFORMS = ['android', 'ios'] as const;

export interface NativeBundle {
  edition: Edition;
  platform: (typeof PLATFORMS)[number];
  bytecode: Buffer;
  /** Module paths from the source map. */
  sourcePaths: string[];
  /** The MD5 hashes by which the export names its assets. */
  assetHashes: Set<string>;
  /** Bytecode plus assets. */
  totalByteCount: number;
}

interface ExportMetadata {
  fileMetadata: Record<NativeBundle['platform'], { bundle: string; assets: { path: string }[] }>;
}

/** Exports the production entry for both platforms. */
export function exportNativeBundles(edition: Edition): NativeBundle[] {
  const outputDirectory = resolve('generated/export', edition);
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(edition, ['export', ...platformFlags, '--source-maps', '--output-dir', outputDirectory]);

  const readJson = (path: string): unknown =>
    JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
  const { fileMetadata } = readJson('metadata.json') as ExportMetadata;
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const assetPaths = [...new Set(assets.map(({ path }) => path))];
    return {
      edition,
      platform,
      bytecode: readFileSync(join(outputDirectory, bundle)),
      sourcePaths: (readJson(`${bundle}.map`) as { sources: string[] }).sources,
      assetHashes: new Set(assetPaths.map((path) => path.replace(/^assets[\\/]/, ''))),
      totalByteCount: [bundle, ...assetPaths].reduce(
        (sum, path) => sum + statSync(join(outputDirectory, path)).size,
        0
      )
    };
  });
}
