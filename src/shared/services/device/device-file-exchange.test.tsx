import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceDocumentPicker, deviceFileSharing } from './device-file-exchange';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('returns the picked document with its size', async () => {
  const asset = { uri: 'file:///walk.gpx', name: 'walk.gpx', size: 12, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceDocumentPicker.pickDocument()).toEqual({
    uri: 'file:///walk.gpx',
    name: 'walk.gpx',
    byteCount: 12
  });
});

test('requests a cache copy on iOS only', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await deviceDocumentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    copyToCacheDirectory: Platform.select({ ios: true, android: false })
  });
});

test('returns undefined after a cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocument()).toBeUndefined();
});

test('shares the absolute URI of the file', async () => {
  await deviceFileSharing.shareFile('cache/a.zip', {
    mimeType: 'application/zip',
    title: 'Backup'
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'Backup'
  });
});
