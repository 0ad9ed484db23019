import type { SqlConnection, SqlValue } from '@/shared/database';
import { unprojectFromMercator, type GeoBounds } from '@/shared/geo';

import type { TileCoverage } from '../model/tile-source';
import type { TileAddress } from '../model/viewport';

const MAX_TILE_LEVEL = 22;
const MIN_WORLD_WIDTH_DEGREES = 359;
const MAX_ATTRIBUTION_LENGTH = 300;
const BASE64_CHUNK_SIZE = 8192;
const IMAGE_SIGNATURES = [
  { mimeType: 'image/png', offset: 1, text: 'PNG' },
  { mimeType: 'image/jpeg', offset: 0, text: '\xff\xd8\xff' },
  { mimeType: 'image/webp', offset: 8, text: 'WEBP' }
];
/** The gzip header, and the tag of a layer in an uncompressed Mapbox vector tile. */
const VECTOR_SIGNATURES = ['\x1f\x8b', '\x1a'];

export class MbtilesError extends Error {
  constructor(
    readonly code: 'vector' | 'damaged' | 'empty',
    message: string
  ) {
    super(message);
  }
}

function toBinaryString(value: SqlValue | undefined): string {
  if (typeof value !== 'object' || value === null) return '';
  let text = '';
  for (let offset = 0; offset < value.length; offset += BASE64_CHUNK_SIZE) {
    text += Reflect.apply(
      String.fromCharCode,
      null,
      value.subarray(offset, offset + BASE64_CHUNK_SIZE)
    );
  }
  return text;
}

function findMimeType(data: string): string | undefined {
  return IMAGE_SIGNATURES.find(({ offset, text }) => data.startsWith(text, offset))?.mimeType;
}

/** MBTiles rows follow the TMS scheme, which counts from the south. */
function flipRow(row: number, level: number): number {
  return 2 ** level - 1 - row;
}

/** Returns a data URI, or null when the file has no image at `address`. */
export async function readTileUri(connection: SqlConnection, { level, column, row }: TileAddress) {
  const [tileRow] = await connection.queryRows(
    'select tile_data from tiles where zoom_level = ? and tile_column = ? and tile_row = ?',
    [level, column, flipRow(row, level)]
  );
  const data = toBinaryString(tileRow?.[0]);
  const mimeType = findMimeType(data);
  return mimeType ? `data:${mimeType};base64,${btoa(data)}` : null;
}

/** Undefined also for the whole world, which exporters write by default whatever the tiles cover. */
function parseBounds(text: string): GeoBounds | undefined {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = text.split(',').map(Number);
  const isValid =
    west < east && south < north && Math.max(-west, east) < 181 && Math.max(-south, north) <= 90;
  return isValid && east - west < MIN_WORLD_WIDTH_DEGREES
    ? { west, south, east, north }
    : undefined;
}

async function measureBounds(connection: SqlConnection, level: number): Promise<GeoBounds> {
  const [extremes = []] = await connection.queryRows(
    `select min(tile_column), max(tile_column), min(tile_row), max(tile_row)
      from tiles where zoom_level = ?`,
    [level]
  );
  const [minColumn = 0, maxColumn = 0, minRow = 0, maxRow = 0] = extremes.map(Number);
  const scale = 2 ** level;
  const southWest = unprojectFromMercator({ x: minColumn / scale, y: 1 - minRow / scale });
  const northEast = unprojectFromMercator({
    x: (maxColumn + 1) / scale,
    y: 1 - (maxRow + 1) / scale
  });
  return { west: southWest.lon, south: southWest.lat, east: northEast.lon, north: northEast.lat };
}

/** The specification allows HTML in `attribution`. */
function stripMarkup(html: string): string {
  const text = html
    .replace(/<[^<>]*>/g, '')
    .replace(/&copy;/g, '©')
    .replace(/&nbsp;/g, ' ')
    .replace(/&amp;/g, '&');
  return text.trim().slice(0, MAX_ATTRIBUTION_LENGTH);
}

async function readMetadataRows(connection: SqlConnection) {
  const columns = await connection.queryRows('pragma table_info(metadata)', []);
  if (columns.length === 0) return [];
  return connection.queryRows(
    `select name, value from metadata where name in ('bounds', 'attribution', 'format')`,
    []
  );
}

/** Formats and levels come from the tiles themselves, because many files lack that metadata. */
export async function readCoverage(connection: SqlConnection): Promise<TileCoverage> {
  const metadataRows = await readMetadataRows(connection);
  const getMetadata = (name: string) =>
    String(metadataRows.find((row) => row[0] === name)?.[1] ?? '');
  const levels: number[] = [];
  for (let level = 0; level <= MAX_TILE_LEVEL; level++) {
    const [row] = await connection.queryRows(
      'select substr(tile_data, 1, 12) from tiles where zoom_level = ? and length(tile_data) > 0 limit 1',
      [level]
    );
    if (!row) continue;
    const header = toBinaryString(row[0]);
    if (!findMimeType(header)) {
      const isVector =
        getMetadata('format') === 'pbf' ||
        VECTOR_SIGNATURES.some((signature) => header.startsWith(signature));
      throw new MbtilesError(
        isVector ? 'vector' : 'damaged',
        `tile_data at zoom_level ${level} must be PNG, JPEG or WebP`
      );
    }
    levels.push(level);
  }
  if (levels.length === 0) throw new MbtilesError('empty', 'the tiles table has no tile_data');
  return {
    levels,
    bounds:
      parseBounds(getMetadata('bounds')) ?? (await measureBounds(connection, Math.max(...levels))),
    attribution: stripMarkup(getMetadata('attribution'))
  };
}
