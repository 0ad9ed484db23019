import { createTilePath, splitIntoChunks } from './track-paths';

const WORLD_TILE = { level: 0, column: 0, row: 0 };

const createEquatorChunks = (longitudes: number[]) =>
  splitIntoChunks(longitudes.map((lon) => ({ lat: 0, lon })));

test('leaves a gap between segments', () => {
  const chunks = [...createEquatorChunks([-90, -45]), ...createEquatorChunks([45, 90])];

  expect(createTilePath(chunks, WORLD_TILE)).toBe('M64.0 128.0L96.0 128.0M160.0 128.0L192.0 128.0');
});

test('clips a line whose ends are far outside the tile', () => {
  const path = createTilePath(createEquatorChunks([-90, 90]), {
    level: 19,
    column: 2 ** 18,
    row: 2 ** 18
  });

  expect(path).toBe('M-8.0 0.0L264.0 0.0');
});

test('draws nothing in a tile that the track does not cross', () => {
  expect(createTilePath(createEquatorChunks([-90, 90]), { level: 3, column: 4, row: 0 })).toBe('');
});

test('simplifies 50,000 points to one continuous line that keeps both ends', () => {
  const chunks = createEquatorChunks(
    Array.from({ length: 50_001 }, (_, index) => (90 * index) / 50_000)
  );

  const path = createTilePath(chunks, WORLD_TILE);

  expect(path).toMatch(/^M128\.0 128\.0(L[\d.]+ 128\.0){21}L192\.0 128\.0$/);
});
