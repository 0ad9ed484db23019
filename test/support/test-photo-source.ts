import type { FileStore, PhotoSource } from '@/shared/services';

const BYTE_COUNT = 100_000;
const REMOTE_KEYS = ['boletus-edulis-habit', 'boletus-edulis-cap-surface', 'imleria-badia-habit'];

/** Serves three pictures of 100 kB and records each call. */
export function createTestPhotoSource(fileStore: FileStore) {
  const source: PhotoSource & { calls: string[]; stalledKey?: string } = {
    calls: [],
    async getManifest() {
      source.calls.push('manifest');
      return REMOTE_KEYS.map((remoteKey) => ({ remoteKey, bytes: BYTE_COUNT }));
    },
    async download(remoteKey, destinationPath, options) {
      source.calls.push(remoteKey);
      const isStalled = remoteKey === source.stalledKey;
      await fileStore.writeText(destinationPath, 'x'.repeat(isStalled ? 10 : BYTE_COUNT));
      if (!isStalled) return;
      await new Promise((_, reject) => options?.signal?.addEventListener('abort', reject));
    }
  };
  return source;
}
