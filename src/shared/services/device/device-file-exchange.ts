import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { DocumentPicker, FileSharing } from '../pickers';
import { deviceFileStore } from './device-file-store';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset && { uri: asset.uri, name: asset.name, byteCount: asset.size ?? undefined };
  }
};

export const deviceFileSharing: FileSharing = {
  shareFile: (path, { mimeType, title }) =>
    shareAsync(deviceFileStore.getUri(path), { mimeType, dialogTitle: title })
};
