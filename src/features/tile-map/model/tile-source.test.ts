import { BUNDLED_SOURCE, chooseLevel, chooseSource, chooseVisibleSource } from './tile-source';
import { getCoordinatesExtent } from './viewport';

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
  [15, 'document/detail'],
  [13, null],
  [5, 'document/detail']
])('over the forest, zoom %d with an imported level 16 shows the path %j', (zoom, expectedPath) => {
  const sources = [{ ...BUNDLED_SOURCE, path: 'document/detail', levels: [16] }, BUNDLED_SOURCE];
  const view = getCoordinatesExtent([{ lat: 49.37, lon: 2.9 }]);

  const source = chooseVisibleSource(sources, { x: view.minX, y: view.minY, zoom }, view);

  expect(source.path).toBe(expectedPath);
});
