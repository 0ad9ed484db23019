import { FOREST } from '@/entities/forest/model';
import type { SqlConnection } from '@/shared/database';
import { memoizeByObject } from '@/shared/lib';
import type { FilePath, TileDatabases } from '@/shared/services';

import type { TileAddress } from '../model/viewport';
import { readTileUri } from './mbtiles';

const MAX_CACHED_TILE_COUNT = 150;
/** A read is four asynchronous native calls; concurrent reads overlap their latency. */
const CONCURRENT_READ_COUNT = 6;

export interface TileReader {
  /** Undefined when the tile is not in the cache; null when the file does not have it. */
  getCachedUri(address: TileAddress): string | null | undefined;
  /** Resolves to null without a query when `signal` aborts before the read starts. */
  readUri(address: TileAddress, signal: AbortSignal): Promise<string | null>;
  close(): Promise<void>;
}

const getCacheKey = ({ level, column, row }: TileAddress) => `${level}/${column}/${row}`;

/** Opens the database at the first read. Reads wait in queues, so a fast pan skips stale ones. */
function createTileReader(openConnection: () => Promise<SqlConnection>): TileReader {
  const cache = new Map<string, string | null>();
  const queueTails: Promise<unknown>[] = Array(CONCURRENT_READ_COUNT).fill(Promise.resolve());
  let connection: Promise<SqlConnection> | undefined;

  async function readAndCacheUri(address: TileAddress) {
    connection ??= openConnection().catch((error) => {
      connection = undefined;
      throw error;
    });
    const uri = await readTileUri(await connection, address);
    cache.set(getCacheKey(address), uri);
    const [oldestKey = ''] = cache.keys();
    if (cache.size > MAX_CACHED_TILE_COUNT) cache.delete(oldestKey);
    return uri;
  }

  return {
    getCachedUri: (address) => cache.get(getCacheKey(address)),
    readUri(address, signal) {
      const uri = Promise.resolve(queueTails.shift()).then(() =>
        signal.aborted ? null : readAndCacheUri(address)
      );
      queueTails.push(uri.catch(() => undefined));
      return uri;
    },
    async close() {
      await Promise.all(queueTails);
      const closingConnection = connection;
      connection = undefined;
      cache.clear();
      await (await closingConnection)?.close();
    }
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
