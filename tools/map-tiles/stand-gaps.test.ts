import { createGapStands } from './stand-gaps';

function createCellStand(x: number, y: number) {
  const ring = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0]
  ].map(([dx, dy]) => ({ x: x + dx!, y: y + dy! }));
  return { tree_group: 'oak' as const, shape: [ring] };
}

const THREE_SIDES = [createCellStand(1, 0), createCellStand(0, 1), createCellStand(2, 1)];

test('fills a cell that stands enclose on four sides', () => {
  expect(createGapStands([...THREE_SIDES, createCellStand(1, 2)])).toEqual([createCellStand(1, 1)]);
});

test('keeps a cell that is open on one side', () => {
  expect(createGapStands(THREE_SIDES)).toEqual([]);
});
