import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { FileStore, TileDatabases } from '@/shared/services';
import { createSqlConnection } from '@/shared/services/device/open-device-database';

async function loadIntoMemory(uri: string) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return createSqlConnection(await deserializeDatabaseAsync(bytes, { useNewConnection: true }));
}

/**
 * SQLite cannot reach the Blobs of the browser's file store, and copying the asset to browser
 * storage blocks the one SQLite worker for seconds, so both are loaded into memory.
 */
export function createBrowserTileDatabases(fileStore: FileStore): TileDatabases {
  return {
    openAsset: (_name, assetId) => loadIntoMemory(Asset.fromModule(assetId).uri),
    openFile: (path) => loadIntoMemory(fileStore.getUri(path))
  };
}
