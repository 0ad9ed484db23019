import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { deviceTileDatabases } from './device-tile-databases';

jest.mock('expo-sqlite', () => ({
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn()
}));
jest.mock('./device-file-store', () => ({
  deviceFileStore: { getUri: (path: string) => `file:///app/${encodeURI(path)}` }
}));

const statement = {
  executeForRawResultAsync: async () => ({ getAllAsync: async () => [[1]] }),
  finalizeAsync: jest.fn()
};
const database = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
});

test('keeps an existing copy of the asset', async () => {
  await deviceTileDatabases.openAsset('forest-v1.db', 7);

  expect(importDatabaseFromAssetAsync.mock.calls).toEqual([
    ['forest-v1.db', { assetId: 7, forceOverwrite: false }]
  ]);
});

test('replaces a truncated copy of the asset', async () => {
  database.prepareAsync.mockRejectedValueOnce(new Error('database disk image is malformed'));

  await deviceTileDatabases.openAsset('forest-v1.db', 7);

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
  expect(importDatabaseFromAssetAsync).toHaveBeenLastCalledWith('forest-v1.db', {
    assetId: 7,
    forceOverwrite: true
  });
});

test('opens a file by its URI, which both platforms decode', async () => {
  await deviceTileDatabases.openFile('document/maps/9-My map.mbtiles');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    '9-My%20map.mbtiles',
    { useNewConnection: true },
    'file:///app/document/maps/'
  );
});
