import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import type { TileDatabases } from '../tile-databases';
import { deviceFileStore } from './device-file-store';
import { createSqlConnection, openDeviceDatabase } from './open-device-database';

async function openAssetCopy(name: string, assetId: number, forceOverwrite: boolean) {
  await importDatabaseFromAssetAsync(name, { assetId, forceOverwrite });
  const connection = await openDeviceDatabase(name);
  try {
    await connection.queryRows('select 1 from tiles limit 1', []);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export const deviceTileDatabases: TileDatabases = {
  // The import skips an existing file, including one that an interrupted copy left truncated.
  openAsset: (name, assetId) =>
    openAssetCopy(name, assetId, false).catch(() => openAssetCopy(name, assetId, true)),
  async openFile(path) {
    const uri = deviceFileStore.getUri(path);
    const nameIndex = uri.lastIndexOf('/') + 1;
    const database = await openDatabaseAsync(
      uri.slice(nameIndex),
      { useNewConnection: true },
      uri.slice(0, nameIndex)
    );
    return createSqlConnection(database);
  }
};
