import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentPicker, FileSharing } from '../pickers';
import { deviceFileStore } from './device-file-store';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    // Android would copy on the UI thread, where a large map or backup causes an ANR. Its content
    // URI goes to `importFile` instead, which copies on an I/O thread.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory });
    const asset = assets?.[0];
    return asset && { uri: asset.uri, name: asset.name, byteCount: asset.size ?? undefined };
  }
};

export const deviceFileSharing: FileSharing = {
  shareFile: (path, { mimeType, title }) =>
    shareAsync(deviceFileStore.getUri(path), { mimeType, dialogTitle: title })
};
