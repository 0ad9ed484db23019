import { FOREST } from '@/entities/forest/model';
import type { SqlConnection } from '@/shared/database';
import { memoizeByObject } from '@/shared/lib';
import type { FilePath, TileDatabases } from '@/shared/services';

import type { TileAddress } from '../model/viewport';
import { readTileUri } from './mbtiles';

const MAX_CACHED_TILE_COUNT = 150;

export interface TileReader {
  /** Undefined when the tile is not in the cache; null when the file does not have it. */
  getCachedUri(address: TileAddress): string | null | undefined;
  /** Resolves to null without a query when `signal` aborts before the read starts. */
  readUri(address: TileAddress, signal: AbortSignal): Promise<string | null>;
  close(): Promise<void>;
}

const getCacheKey = ({ level, column, row }: TileAddress) => `${level}/${column}/${row}`;

/** Opens the database at the first read. Reads run one at a time, so a fast pan skips stale ones. */
function createTileReader(openConnection: () => Promise<SqlConnection>): TileReader {
  const cache = new Map<string, string | null>();
  let connection: SqlConnection | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(runTask);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    getCachedUri: (address) => cache.get(getCacheKey(address)),
    readUri: (address, signal) =>
      enqueueTask(async () => {
        if (signal.aborted) return null;
        connection ??= await openConnection();
        const uri = await readTileUri(connection, address);
        cache.set(getCacheKey(address), uri);
        const [oldestKey = ''] = cache.keys();
        if (cache.size > MAX_CACHED_TILE_COUNT) cache.delete(oldestKey);
        return uri;
      }),
    close: () =>
      enqueueTask(async () => {
        await connection?.close();
        connection = undefined;
        cache.clear();
      })
  };
}

const getReaders = memoizeByObject<TileDatabases, Map<FilePath | null, TileReader>>(
  () => new Map()
);

/** One reader per file for the life of the app. A null `path` is the bundled map. */
export function getTileReader(databases: TileDatabases, path: FilePath | null): TileReader {
  const readers = getReaders(databases);
  const reader =
    readers.get(path) ??
    createTileReader(() =>
      path
        ? databases.openFile(path)
        : databases.openAsset(
            FOREST.tileFileName,
            require('../../../../assets/map/compiegne-v1.db')
          )
    );
  readers.set(path, reader);
  return reader;
}
