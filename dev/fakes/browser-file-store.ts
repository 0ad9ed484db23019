import { createStore, del, entries, set } from 'idb-keyval';

import type { FilePath, FileStore } from '@/shared/services';

import { readResponseChunks } from './read-response-chunks';

/**
 * Keeps each file as a Blob in IndexedDB. `getUri` is synchronous, so the Blob handles are also
 * indexed in memory: await `indexLoaded` before any call.
 */
export function createBrowserFileStore() {
  const blobStore = createStore('boletarium-files', 'files');
  const files = new Map<string, { blob: Blob; uri?: string }>();
  const indexLoaded = entries<string, Blob>(blobStore).then((storedFiles) => {
    for (const [path, blob] of storedFiles) files.set(path, { blob });
  });

  function getBlob(path: FilePath): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`no file exists at path "${path}"`);
    return file.blob;
  }
  async function writeBlob(path: FilePath, blob: Blob) {
    await set(path, blob, blobStore);
    files.set(path, { blob });
  }
  async function deleteFile(path: string) {
    await del(path, blobStore);
    files.delete(path);
  }
  const listPaths = (directoryPath: FilePath) =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`)) as FilePath[];

  const fileStore: FileStore = {
    getUri(path) {
      const file = files.get(path);
      return file ? (file.uri ??= URL.createObjectURL(file.blob)) : 'data:,';
    },
    hasFile: async (path) => files.has(path),
    getByteCount: async (path) => getBlob(path).size,
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    listFiles: async (directoryPath) =>
      listPaths(directoryPath)
        .map((path) => ({
          name: path.slice(directoryPath.length + 1),
          byteCount: getBlob(path).size
        }))
        .filter(({ name }) => !name.includes('/')),
    deleteFile,
    async deleteDirectory(directoryPath) {
      await Promise.all(listPaths(directoryPath).map(deleteFile));
    },
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await deleteFile(sourcePath);
    },
    importFile: async (uri, path) => writeBlob(path, await (await fetch(uri)).blob()),
    readText: async (path) => getBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async openReader(path) {
      const blob = getBlob(path);
      return {
        readChunk: async (offset, byteCount) =>
          new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
        close: async () => undefined
      };
    },
    async openWriter(path) {
      const chunks: Blob[] = [];
      return {
        writeChunk: async (bytes) => void chunks.push(new Blob([bytes.slice()])),
        close: () => writeBlob(path, new Blob(chunks))
      };
    },
    async downloadFile(url, path, options) {
      const writer = await fileStore.openWriter(path);
      await readResponseChunks(url, writer.writeChunk, options);
      await writer.close();
    }
  };
  return { ...fileStore, indexLoaded };
}
