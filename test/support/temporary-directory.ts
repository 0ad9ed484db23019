import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true, force: true });
});

/** Returns a new directory that is removed when the test file ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'boletarium-'));
  directories.push(directory);
  return directory;
}
