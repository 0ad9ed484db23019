import { createValueStore } from '@/shared/lib';
import type { PhotoSource } from '@/shared/services';

export type ManifestResponse = 'normal' | 'stalled' | 'failing' | 'empty';

function rejectOnAbort(signal?: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('the manifest request was aborted')));
  });
}

/** Serves `source`, and answers each manifest request as `manifestResponse` specifies. */
export function createFakePhotoHost(source: PhotoSource) {
  const manifestResponse = createValueStore<ManifestResponse>('normal');
  const photoSource: PhotoSource = {
    download: source.download,
    async getManifest(options) {
      switch (manifestResponse.getValue()) {
        case 'normal':
          return source.getManifest(options);
        case 'stalled':
          return rejectOnAbort(options?.signal);
        case 'failing':
          throw new Error('response status must be 2xx, received 500');
        case 'empty':
          return [];
      }
    }
  };
  return { photoSource, manifestResponse };
}
