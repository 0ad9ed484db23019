import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import { listFiles, resolveRepositoryPath } from './paths';

const IMAGE_DIRECTORY = 'assets/illustrations';

/** Covers the sources, the code that tools may import, and the names of the pictures. */
export function computeInputHash(): string {
  const hash = createHash('sha256');
  const inputFiles = [
    ...listFiles('content', '.yaml'),
    ...listFiles('src/shared/content', '.ts'),
    ...listFiles('tools/content', '.ts'),
    ...listFiles('tools/illustrations', '.ts'),
    ...listFiles('src', '.ts').filter((file) => file.includes('/model/'))
  ];
  for (const file of inputFiles) {
    hash.update(file).update(readFileSync(resolveRepositoryPath(file)));
  }
  if (existsSync(resolveRepositoryPath(IMAGE_DIRECTORY))) {
    hash.update(listFiles(IMAGE_DIRECTORY, '.webp').join('\n'));
  }
  return hash.digest('hex');
}
