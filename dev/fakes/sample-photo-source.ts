/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';

import { getPhotoFileName, type FileStore, type PhotoSource } from '@/shared/services';

const requireSample = require.context('../photo-samples', false, /(\.jpg|manifest\.json)$/);

/** Serves dev/photo-samples, an output of `photos:build`, from the bundler's own server. */
export function createSamplePhotoSource(fileStore: FileStore): PhotoSource {
  return {
    getManifest: async () => requireSample('./manifest.json'),
    async download(remoteKey, destinationPath, options) {
      const { uri } = Asset.fromModule(requireSample<number>(`./${getPhotoFileName(remoteKey)}`));
      await fileStore.downloadFile(uri, destinationPath, options);
    }
  };
}
