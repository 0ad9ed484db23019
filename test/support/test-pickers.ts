import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FilePath, PickedDocument } from '@/shared/services';

import { createFakeImagePicker } from '../../dev/fakes/fake-image-picker';

/** Writes a distinct stand-in for a JPEG file and returns its URI. */
export function writePickedImage(directory: string, name: string) {
  const path = join(directory, `${name}.jpg`);
  writeFileSync(path, `JPEG data of ${name}`);
  return pathToFileURL(path).href;
}

/** Each pick returns one new image until `selectImages` is replaced. */
export function createTestImagePicker(directory: string) {
  let pickCount = 0;
  return createFakeImagePicker(async () => [writePickedImage(directory, `picked-${++pickCount}`)]);
}

export function createTestDocumentPicker() {
  const queuedDocuments: PickedDocument[] = [];
  return {
    /** The next pick returns this file; a pick with nothing queued is a cancellation. */
    queueFile(absolutePath: string) {
      const uri = pathToFileURL(absolutePath).href;
      const byteCount = statSync(absolutePath).size;
      queuedDocuments.push({ uri, name: basename(absolutePath), byteCount });
    },
    pickDocument: async () => queuedDocuments.shift()
  };
}

/** Records the content of each file at the time it is shared. */
export function createTestFileSharing(directory: string) {
  const sharedFiles: { name: string; mimeType: string; bytes: Buffer }[] = [];
  return {
    sharedFiles,
    async shareFile(path: FilePath, { mimeType }: { mimeType: string }) {
      const bytes = readFileSync(join(directory, path));
      sharedFiles.push({ name: basename(path), mimeType, bytes });
    }
  };
}
