import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readManifest, updateManifest } from './manifest';

const directory = mkdtempSync(join(tmpdir(), 'manifest-'));
afterAll(() => rmSync(directory, { recursive: true }));

test('keeps the entries of overlapping updates', async () => {
  const path = join(directory, 'manifest.json');

  await Promise.all([updateManifest(path, 'first', 'a1'), updateManifest(path, 'second', 'b2')]);

  expect(readManifest(path)).toEqual({ first: 'a1', second: 'b2' });
});
