import { getBoundingBox, type Line } from './geometry';
import { createGridSplitter, smoothLines } from './smoothing';

function createRing(...positions: [number, number][]): Line {
  return [...positions, positions[0]!].map(([x, y]) => ({ x, y }));
}

test('splits an edge at the vertices of other rings', () => {
  const ring = createRing([0, 0], [2, 0], [2, 1], [0, 1]);
  const splitRing = createGridSplitter([ring, createRing([1, 1], [2, 1], [2, 2], [1, 2])]);

  expect(splitRing(ring)).toEqual(createRing([0, 0], [1, 0], [2, 0], [2, 1], [1, 1], [0, 1]));
});

test('a stand and the hole around it keep the same border', () => {
  const stand = createRing([0, 0], [1, 0], [2, 0], [2, 1], [1, 1], [1, 2], [0, 2], [0, 1]);
  const hole = [...stand].reverse();
  const getPointKeys = (line: Line) =>
    new Set(line.map(({ x, y }) => `${x.toFixed(9)},${y.toFixed(9)}`));

  const smoothedLines = smoothLines([stand, hole], () => false);

  expect(getPointKeys(smoothedLines.get(hole)!)).toEqual(getPointKeys(smoothedLines.get(stand)!));
});

test('a stand of one cell keeps most of its width', () => {
  const cell = createRing([0, 0], [1, 0], [1, 1], [0, 1]);

  const { left, right } = getBoundingBox(smoothLines([cell], () => false).get(cell)!);

  expect(right - left).toBeGreaterThan(0.6);
});
