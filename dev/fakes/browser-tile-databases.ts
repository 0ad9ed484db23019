import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { FileStore, TileDatabases } from '@/shared/services';
import { deviceTileDatabases } from '@/shared/services/device/device-tile-databases';
import { createSqlConnection } from '@/shared/services/device/open-device-database';

/** SQLite cannot reach the Blobs of the browser's file store, so a file is loaded into memory. */
export function createBrowserTileDatabases(fileStore: FileStore): TileDatabases {
  return {
    openAsset: deviceTileDatabases.openAsset,
    async openFile(path) {
      const bytes = await (await fetch(fileStore.getUri(path))).arrayBuffer();
      const options = { useNewConnection: true };
      return createSqlConnection(await deserializeDatabaseAsync(new Uint8Array(bytes), options));
    }
  };
}
