import { statSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import sharp from 'sharp';

import manifest from '../../assets/map/compiegne.json';

const TILE_FILE_PATH = path.join(__dirname, '../../assets/map', manifest.tileFileName);
const JUNCTION_RGB = [0xb3, 0x40, 0x1e];
// WebP is lossy; no other colour near a junction is within this distance.
const MAX_COLOR_DISTANCE = 40;

const database = new Database(TILE_FILE_PATH, { readonly: true });

afterAll(() => database.close());

// The projection is written out again here, so that an error in the builder's cannot cancel out.
async function getDistanceToJunctionColor(
  { lat, lon }: { lat: number; lon: number },
  zoom: number
): Promise<number> {
  const x = ((lon + 180) / 360) * 2 ** zoom;
  const y =
    (0.5 + Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI)) * 2 ** zoom;
  const tileData = database
    .prepare<number[], Buffer>(
      'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?'
    )
    .pluck()
    .get(zoom, Math.floor(x), Math.floor(y));
  const size = manifest.tileSizePixels;
  const pixel = await sharp(tileData)
    .extract({
      left: Math.floor((x % 1) * size),
      top: Math.floor((1 - (y % 1)) * size),
      width: 1,
      height: 1
    })
    .raw()
    .toBuffer();
  return Math.hypot(...JUNCTION_RGB.map((channel, index) => channel - pixel.readUInt8(index)));
}

test.each([13, 14, 15])('every named junction falls on its symbol at zoom %d', async (zoom) => {
  const distances = await Promise.all(
    manifest.junctions.map((junction) => getDistanceToJunctionColor(junction, zoom))
  );

  expect(manifest.junctions.filter((_, index) => distances[index]! > MAX_COLOR_DISTANCE)).toEqual(
    []
  );
});

test('a point 25 m north of a junction is off its symbol', async () => {
  const { lat, lon } = manifest.junctions.find(({ name }) => name === 'Carrefour du Puits du Roi')!;

  expect(await getDistanceToJunctionColor({ lat: lat + 0.000225, lon }, 15)).toBeGreaterThan(
    MAX_COLOR_DISTANCE
  );
});

test('the tile file is at most 15 MB', () => {
  expect(statSync(TILE_FILE_PATH).size).toBeLessThanOrEqual(15_000_000);
});

test('the metadata states the format, bounds and zoom range', () => {
  const rows = database
    .prepare<[], [string, string]>('SELECT name, value FROM metadata')
    .raw()
    .all();

  expect(Object.fromEntries(rows)).toMatchObject({
    format: 'webp',
    bounds: '2.74,49.28,3.05,49.5',
    minzoom: '10',
    maxzoom: '15'
  });
});
