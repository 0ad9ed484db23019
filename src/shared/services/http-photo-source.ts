import type { FilePath, FileStore } from './file-store';
import { ManifestError, MAX_MANIFEST_BYTE_COUNT, parseManifest } from './photo-manifest';
import { getPhotoFileName, PARTIAL_DOWNLOAD_DIRECTORY, type PhotoSource } from './photo-source';

export function createHttpPhotoSource(baseUrl: string, fileStore: FileStore): PhotoSource {
  const getUrl = (fileName: string) => `${baseUrl.replace(/\/+$/, '')}/${fileName}`;
  let requestCount = 0;
  return {
    // React Native's fetch reports no progress, which the timeout and the size limit need.
    async getManifest(options) {
      const path: FilePath = `${PARTIAL_DOWNLOAD_DIRECTORY}/manifest-${++requestCount}.json`;
      try {
        await fileStore.downloadFile(getUrl('manifest.json'), path, options);
        const byteCount = await fileStore.getByteCount(path);
        if (byteCount > MAX_MANIFEST_BYTE_COUNT) {
          throw new ManifestError(
            `manifest must have at most ${MAX_MANIFEST_BYTE_COUNT} bytes, received ${byteCount}`
          );
        }
        return parseManifest(await fileStore.readText(path));
      } finally {
        await fileStore.deleteFile(path);
      }
    },
    download: async (remoteKey, destinationPath, options) =>
      fileStore.downloadFile(getUrl(getPhotoFileName(remoteKey)), destinationPath, options)
  };
}
