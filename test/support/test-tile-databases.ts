import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { TileDatabases } from '@/shared/services';

const ASSET_DIRECTORY = join(__dirname, '../../assets/map');

async function openReadOnly(path: string) {
  const database = new BetterSqlite(path, { readonly: true });
  return {
    executeScript: async (sql) => void database.exec(sql),
    queryRows: async (sql, params) => database.prepare(sql).raw().all(params),
    close: async () => void database.close()
  };
}

export function createTestTileDatabases(directory: string): TileDatabases {
  return {
    openAsset: (name) => openReadOnly(join(ASSET_DIRECTORY, name)),
    openFile: (path) => openReadOnly(join(directory, path))
  };
}

/** Each tile is `[zoom, column, TMS row, bytes]`. As in most exporters' files, `tiles` is a view. */
export function writeMbtiles(path: string, tiles, metadata: Record<string, string> = {}) {
  const database = new BetterSqlite(path);
  database.exec(`create table metadata (name, value);
    create table images (zoom_level, tile_column, tile_row, tile_data);
    create view tiles as select * from images`);
  for (const row of Object.entries(metadata)) {
    database.prepare('insert into metadata values (?, ?)').run(row);
  }
  for (const row of tiles) database.prepare('insert into images values (?, ?, ?, ?)').run(row);
  database.close();
  return path;
}
