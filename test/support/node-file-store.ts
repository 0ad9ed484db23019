import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FilePath, FileStore } from '@/shared/services';

import { readResponseChunks } from '../../dev/fakes/read-response-chunks';

/** Real files under `<directory>/document` and `<directory>/cache`. */
export function createNodeFileStore(directory: string) {
  let freeByteCount = Number.MAX_SAFE_INTEGER;
  const resolvePath = (path: FilePath) => join(directory, path);

  function prepareDestination(path: FilePath) {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }
  // As on a full disk, the bytes that fit are written before the failure.
  function appendBytes(path: FilePath, bytes: Uint8Array) {
    const writtenBytes = bytes.subarray(0, freeByteCount);
    fs.appendFileSync(resolvePath(path), writtenBytes);
    freeByteCount -= writtenBytes.length;
    if (writtenBytes.length < bytes.length) throw new Error(`ENOSPC: no space left for "${path}"`);
  }
  function writeBytes(path: FilePath, bytes: Uint8Array) {
    fs.writeFileSync(prepareDestination(path), '');
    appendBytes(path, bytes);
  }

  const fileStore: FileStore = {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    hasFile: async (path) => fs.existsSync(resolvePath(path)),
    getByteCount: async (path) => fs.statSync(resolvePath(path)).size,
    getFreeByteCount: async () => freeByteCount,
    async listFiles(directoryPath) {
      const absolutePath = resolvePath(directoryPath);
      if (!fs.existsSync(absolutePath)) return [];
      return fs
        .readdirSync(absolutePath, { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({ name, byteCount: fs.statSync(join(absolutePath, name)).size }));
    },
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    deleteDirectory: async (path) => fs.rmSync(resolvePath(path), { force: true, recursive: true }),
    moveFile: async (sourcePath, destinationPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath)),
    importFile: async (uri, path) => writeBytes(path, fs.readFileSync(fileURLToPath(uri))),
    readText: async (path) => fs.readFileSync(resolvePath(path), 'utf8'),
    writeText: async (path, text) => writeBytes(path, Buffer.from(text)),
    async openReader(path) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      return {
        async readChunk(offset, byteCount) {
          const bytes = new Uint8Array(byteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
        },
        close: async () => fs.closeSync(descriptor)
      };
    },
    async openWriter(path) {
      writeBytes(path, new Uint8Array());
      return { writeChunk: async (bytes) => appendBytes(path, bytes), close: async () => {} };
    },
    async downloadFile(url, path, options) {
      const writer = await fileStore.openWriter(path);
      await readResponseChunks(url, writer.writeChunk, options);
    }
  };

  return {
    ...fileStore,
    resolvePath,
    /** Writes fail with ENOSPC once `byteCount` more bytes are written. */
    setFreeByteCount: (byteCount: number) => void (freeByteCount = byteCount)
  };
}
