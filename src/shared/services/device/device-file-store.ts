import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePath, FileStore } from '../file-store';

function resolveSegments(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  if (segments.includes('..')) {
    throw new RangeError(`path must have no ".." segment, received "${path}"`);
  }
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...segments];
}

const getFile = (path: FilePath) => new File(...resolveSegments(path));
const getDirectory = (path: FilePath) => new Directory(...resolveSegments(path));

function getExistingFile(path: FilePath): File {
  const file = getFile(path);
  if (!file.exists) throw new Error(`no file exists at path "${path}"`);
  return file;
}

function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(path: FilePath): File {
  const file = prepareDestination(path);
  file.create({ overwrite: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  getByteCount: async (path) => getExistingFile(path).size,
  getFreeByteCount: async () => Paths.availableDiskSpace,
  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    const files = directory.list().filter((entry) => entry instanceof File);
    return files.map((file) => ({ name: file.name, byteCount: file.size }));
  },
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (directoryPath) => deleteIfPresent(getDirectory(directoryPath)),
  // iOS deletes the destination before it moves, so the source is checked first.
  moveFile: async (sourcePath, destinationPath) =>
    getExistingFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
  async importFile(uri, destinationPath) {
    const source = new File(uri);
    const destination = prepareDestination(destinationPath);
    // The pickers write a private copy to the cache; moving it leaves no personal data behind.
    if (uri.startsWith(Paths.cache.uri)) await source.move(destination, { overwrite: true });
    else await source.copy(destination, { overwrite: true });
  },
  readText: async (path) => getExistingFile(path).text(),
  writeText: async (path, text) => createEmptyFile(path).write(text),
  async openReader(path) {
    const handle = getExistingFile(path).open(FileMode.ReadOnly);
    return {
      async readChunk(offset, byteCount) {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      close: async () => handle.close()
    };
  },
  async openWriter(path) {
    const handle = createEmptyFile(path).open(FileMode.WriteOnly);
    return {
      writeChunk: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close()
    };
  },
  async downloadFile(url, destinationPath, options) {
    const destination = prepareDestination(destinationPath);
    await File.downloadFileAsync(url, destination, { ...options, idempotent: true });
  }
};
