import fc from 'fast-check';
import { createRandom, type Vector3 } from '../../core/math';
import { growBranches } from './branching';

const style = { trunkRadius: 1, tipRadius: 0.1, forkFraction: 0.3, uprightness: 1, bluntness: 1 };
const tips: Vector3[] = [
  [-4, 6, 0],
  [-2, 9, 0],
  [0, 10, 0],
  [3, 8, 0],
  [5, 5, 0]
];

test('joins five tips with nine branches', () => {
  expect(growBranches(tips, style, createRandom('tree'))).toHaveLength(9);
});

test('keeps a tree with planar tips in the section plane', () => {
  fc.assert(
    fc.property(fc.string(), (seed) =>
      growBranches(tips, style, createRandom(seed)).every(
        ({ getCenter }) => getCenter(0.5)[2] === 0
      )
    )
  );
});
