import Database from 'better-sqlite3';

import { FOREST } from './forest';
import type { Tile } from './render-tiles';

const SCHEMA = `
  PRAGMA page_size = 1024;
  CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
`;

/** Returns the bytes of an MBTiles 1.3 file. */
export function serializeMbtiles(name: string, tiles: Tile[]): Buffer {
  const { west, south, east, north } = FOREST.bounds;
  const metadata = {
    name,
    format: 'webp',
    type: 'baselayer',
    bounds: [west, south, east, north].join(','),
    minzoom: String(FOREST.minZoom),
    maxzoom: String(FOREST.maxZoom),
    attribution: FOREST.attribution
  };
  const database = new Database(':memory:').exec(SCHEMA);
  const insertMetadata = database.prepare('INSERT INTO metadata VALUES (?, ?)');
  for (const entry of Object.entries(metadata)) insertMetadata.run(entry);
  const insertTile = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  // MBTiles counts rows from the south (TMS scheme).
  for (const { zoom, column, row, data } of tiles)
    insertTile.run(zoom, column, 2 ** zoom - 1 - row, data);
  const bytes = database.serialize();
  database.close();
  return bytes;
}
