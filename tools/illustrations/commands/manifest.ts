import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { lock } from 'proper-lockfile';

/** Input hash by job name. */
type Manifest = Record<string, string>;

export function computeHash(input: unknown): string {
  return createHash('sha256').update(JSON.stringify(input)).digest('hex').slice(0, 12);
}

export function readManifest(path: string): Manifest {
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Manifest) : {};
}

/** Merges one entry into the file under a lock, so that overlapping runs keep each other's entries. */
export async function updateManifest(path: string, name: string, hash: string): Promise<void> {
  const releaseLock = await lock(path, {
    realpath: false,
    retries: { retries: 100, minTimeout: 20, maxTimeout: 500 }
  });
  try {
    const entries = Object.entries({ ...readManifest(path), [name]: hash }).sort(([a], [b]) =>
      a < b ? -1 : 1
    );
    writeFileSync(`${path}.tmp`, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
    renameSync(`${path}.tmp`, path);
  } finally {
    await releaseLock();
  }
}
