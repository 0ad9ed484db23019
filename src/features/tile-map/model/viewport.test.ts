import { fitExtent, getCoordinatesExtent, listTiles, WORLD_EXTENT, zoomAround } from './viewport';

const FRAME = { width: 368, height: 800, top: 100, bottom: 300 };

test('a zoom keeps the point under the fingers stationary', () => {
  const pose = zoomAround({ x: 0.5, y: 0.5, zoom: 2 }, { x: 128, y: -256 }, 1);

  expect(pose).toEqual({ x: 0.5625, y: 0.375, zoom: 3 });
});

test('a zoom beyond the limit moves nothing', () => {
  const pose = { x: 0.5, y: 0.5, zoom: 19 };

  expect(zoomAround(pose, { x: 100, y: 100 }, 1)).toEqual(pose);
});

test('fits an extent between the controls', () => {
  const pose = fitExtent({ minX: 0.5, maxX: 0.75, minY: 0.5, maxY: 0.5 }, FRAME, 15);

  expect(pose).toEqual({ x: 0.625, y: 0.59765625, zoom: 2 });
});

test('fits a single point at the maximum zoom', () => {
  expect(fitExtent(getCoordinatesExtent([{ lat: 49, lon: 3 }]), FRAME, 15).zoom).toBe(15);
});

test('lists only the tiles that exist in the world', () => {
  const tiles = listTiles(1, { minX: -0.2, maxX: 0.4, minY: 0.4, maxY: 1.3 }, WORLD_EXTENT);

  expect(tiles).toEqual([
    { level: 1, column: 0, row: 0 },
    { level: 1, column: 0, row: 1 }
  ]);
});

test('lists no tile when the view would need thousands', () => {
  expect(listTiles(15, WORLD_EXTENT, WORLD_EXTENT)).toEqual([]);
});
