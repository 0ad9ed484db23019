import fc from 'fast-check';

import { clusterPoints } from './clusters';
import { chooseScaleDistance } from './scale-bar';
import { BUNDLED_SOURCE, chooseLevel, chooseSource } from './tile-source';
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

test.each([
  [9, 12],
  [13, 12],
  [14, 14],
  [19, 14]
])('zoom %d of a map with levels 12 and 14 uses level %d', (zoom, expectedLevel) => {
  expect(chooseLevel({ ...BUNDLED_SOURCE, levels: [12, 14] }, zoom)).toBe(expectedLevel);
});

test('an imported overview of the world does not replace the forest map', () => {
  const world = {
    path: 'document/world',
    levels: [0, 1],
    bounds: { west: -180, east: 180, south: -85, north: 85 }
  };
  const view = getCoordinatesExtent([{ lat: 49.37, lon: 2.9 }]);

  expect(chooseSource([world, BUNDLED_SOURCE], { x: view.minX, y: view.minY }, view)).toBe(
    BUNDLED_SOURCE
  );
});

test.each([
  [249, 'metric', 200],
  [7000, 'metric', 5000],
  [249, 'imperial', 152.4],
  [310, 'imperial', 152.4],
  [2000, 'imperial', 1609.344]
])('the scale bar for at most %d m in %s units is %d m', (maxMeters, units, expectedMeters) => {
  expect(chooseScaleDistance(maxMeters, units)).toBeCloseTo(expectedMeters);
});

test('clusters hold every point once and are at least 80 dp apart', () => {
  const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 60 }),
      (points) => {
        const clusters = clusterPoints(points, 1);

        const distances = clusters.flatMap((first, index) =>
          clusters
            .slice(index + 1)
            .map((second) => Math.hypot(first.x - second.x, first.y - second.y) * 512)
        );
        expect(clusters.flatMap(({ members }) => members)).toHaveLength(points.length);
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(80);
      }
    )
  );
});
