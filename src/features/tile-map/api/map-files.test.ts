import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import BetterSqlite from 'better-sqlite3';

import { createTestServices } from '../../../../test/support/test-services';
import { writeMbtiles } from '../../../../test/support/test-tile-databases';
import { importMap, listImportedMaps, removeMap } from './map-files';
import { getTileReader } from './tile-reader';

const PNG_BYTES = Buffer.from('89504e470d0a1a0a', 'hex');
const NORTH_EAST_TILE = [1, 1, 1, PNG_BYTES];

let services: ReturnType<typeof createTestServices>;
beforeEach(() => {
  services = createTestServices();
});

const writeMap = (tiles, metadata = {}) =>
  writeMbtiles(join(services.directory, 'Forêt #1.mbtiles'), tiles, metadata);

async function importFile(path: string) {
  services.documentPicker.queueFile(path);
  return importMap(services, await services.documentPicker.pickDocument());
}

test('lists an imported map with the bounds and attribution of its metadata', async () => {
  await importFile(
    writeMap([NORTH_EAST_TILE], { bounds: '2,48,3,49', attribution: '<a href="x">&copy; IGN</a>' })
  );

  expect(await listImportedMaps(services)).toMatchObject([
    {
      title: 'Forêt 1',
      coverage: {
        bounds: { west: 2, south: 48, east: 3, north: 49 },
        levels: [1],
        attribution: '© IGN'
      }
    }
  ]);
});

test.each([
  ['none', {}],
  ['the whole world', { bounds: '-180,-85.0511,180,85.0511' }]
])('measures the bounds of a file that declares %s', async (_, metadata) => {
  await importFile(writeMap([NORTH_EAST_TILE], metadata));

  const [map] = await listImportedMaps(services);

  expect(map.coverage.bounds).toEqual({
    west: 0,
    south: 0,
    east: 180,
    north: expect.closeTo(85.051)
  });
});

test('imports a file without a metadata table', async () => {
  const path = writeMap([NORTH_EAST_TILE]);
  new BetterSqlite(path).exec('drop table metadata').close();

  expect(await importFile(path)).toBe('imported');
});

test('reads rows in the TMS scheme', async () => {
  await importFile(writeMap([NORTH_EAST_TILE]));
  const [{ path }] = await listImportedMaps(services);
  const reader = getTileReader(services.tileDatabases, path);
  const { signal } = new AbortController();

  expect(await reader.readUri({ level: 1, column: 1, row: 0 }, signal)).toBe(
    'data:image/png;base64,iVBORw0KGgo='
  );
  expect(await reader.readUri({ level: 1, column: 1, row: 1 }, signal)).toBeNull();
});

test('a second import of a file adds nothing', async () => {
  const path = writeMap([NORTH_EAST_TILE]);
  await importFile(path);

  expect(await importFile(path)).toBe('duplicate');
  expect(await listImportedMaps(services)).toHaveLength(1);
});

test.each([
  ['vector', [[1, 1, 1, gzipSync('layer')]]],
  ['damaged', [[1, 1, 1, Buffer.from('not an image')]]],
  ['empty', []]
])('refuses a %s map and keeps no file', async (expectedOutcome, tiles) => {
  expect(await importFile(writeMap(tiles))).toBe(expectedOutcome);
  expect(await listImportedMaps(services)).toEqual([]);
  expect(await services.fileStore.listFiles('cache/transfer')).toEqual([]);
});

test('refuses a truncated file as damaged', async () => {
  const path = writeMap([
    NORTH_EAST_TILE,
    [2, 1, 1, Buffer.concat([PNG_BYTES, Buffer.alloc(50_000)])]
  ]);
  truncateSync(path, 20_480);

  expect(await importFile(path)).toBe('damaged');
});

test('a stored map that became unreadable can still be removed', async () => {
  await importFile(writeMap([NORTH_EAST_TILE]));
  const [{ path }] = await listImportedMaps(services);
  writeFileSync(services.fileStore.resolvePath(path), 'not a database');
  expect(await listImportedMaps(services)).toMatchObject([{ coverage: null }]);

  await removeMap(services, path);

  expect(await listImportedMaps(services)).toEqual([]);
});
